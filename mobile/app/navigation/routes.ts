import type { NavigatorScreenParams, PathConfig } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Permission } from '@vehicle-cases/domain';
import type { ComponentType } from 'react';
import type { IconName } from '@/lib/theme/marks';
import type { AdminParams } from '../admin/topic';
import type { AlertsParams } from '../alerts/topic';
import type { BulkParams } from '../bulk/topic';
import type { CasesParams } from '../cases/topic';
import type { ErasureParams } from '../erasure/topic';
import type { ProfileParams } from '../profile/topic';
import type { RecordParams } from '../record/topic';
import type { ReportParams } from '../report/topic';
import type { StatisticsParams } from '../statistics/topic';
import type { TriageParams } from '../triage/topic';
import type { VehiclesParams } from '../vehicles/topic';

type TabName = 'Home' | 'Cases' | 'History' | 'Overview' | 'Profile';
export type TabParams = Record<TabName, undefined>;

type TopicParams = AdminParams &
  AlertsParams &
  BulkParams &
  CasesParams &
  ErasureParams &
  TriageParams &
  ProfileParams &
  RecordParams &
  ReportParams &
  StatisticsParams &
  VehiclesParams & { Join: undefined };

export type StackParams = TopicParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: undefined;
  Unavailable: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can be merged.
    interface RootParamList extends StackParams {}
  }
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** What one folder of screens adds to the app. */
export interface Topic {
  tabs?: TabEntry[];
  screens?: ScreenEntry[];
  /** Mounted while a member is signed in, and afresh when the member or their role changes. */
  Service?: ComponentType;
}

export interface TabEntry {
  name: TabName;
  path: string;
  icon: IconName;
  permission?: Permission;
  component: ComponentType;
}

export type ScreenEntry = {
  [Name in keyof TopicParams]: Pick<PathConfig<StackParams>, 'parse' | 'stringify'> & {
    name: Name;
    /** Parameters that the path does not name go in the query string. */
    path: string;
    permission?: Permission;
    component: ComponentType<ScreenProps<Name>>;
  };
}[keyof TopicParams];
