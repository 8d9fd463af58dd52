import { useNavigation } from '@react-navigation/native';
import { OPEN_STATUSES } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ButtonPair } from '@/components/common/ButtonPair';
import { CountTile, TileRow } from '@/components/common/CountTile';
import type { EmptyCardProps } from '@/components/common/EmptyCard';
import { Notice } from '@/components/common/Notice';
import { Tabs } from '@/components/common/Tabs';
import { useTranslation } from '@/lib/i18n';
import { usePane } from '@/lib/layout/panes';
import { space, TOUCH_TARGET } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';
import { useDepotFilter } from '@/store/cases/filters';
import { useCaseList } from '@/store/cases/list';
import { useOverview } from '@/store/cases/queries';
import { useMembership } from '@/store/session';
import { BulkRunNotice } from '../bulk/BulkRunNotice';
import { CaseRows } from '../cases/CaseRows';
import { useOpenCaseList } from '../cases/use-open-case-list';
import { useTakeNextButton } from '../cases/use-take-next-button';
import { ScreenFrame } from '../frame/ScreenFrame';
import { DraftList } from '../report/DraftList';
import { useDraftListKey } from '../report/go-to-drafts';
import { useStartReport } from '../report/use-start-report';
import { CheckVehicleButton } from '../vehicles/CheckVehicleButton';
import { OffRoadBar } from '../vehicles/OffRoadCount';
import { HomeLinks } from './HomeLinks';
import { UnstartedNote } from './UnstartedNote';

const TABS = ['queue', 'mine'] as const;
type Tab = (typeof TABS)[number];

export function StaffHome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { org_name } = useMembership();
  const { depotId } = useDepotFilter();
  const [tab, setTab] = useState<Tab>('queue');
  // Mine ignores the depot: a case of one's own must not hide because its vehicle stands elsewhere.
  const list = useCaseList(
    tab === 'queue' ? { status: ['new'], depot: depotId ?? undefined } : { status: ['open'], assignee: 'me' },
  );
  const takeNext = useTakeNextButton(depotId, (id) => navigation.navigate('CaseDetail', { id }));
  const empty = useEmptyCard(tab);
  const report = useStartReport();
  const listKey = useDraftListKey();
  const isWide = usePane() !== null;
  const counts = (
    <>
      <QueueCounts />
      <OffRoadBar />
    </>
  );
  return (
    <ScreenFrame
      title={t('common.tabs.Home')}
      subtitle={org_name}
      actions={<CheckVehicleButton />}
      scroll={false}
      layout="list"
      aside={counts}
      pinned={<HomeLinks />}
      footer={
        <>
          <UnstartedNote />
          <Notice {...takeNext.notice} />
          <ButtonPair secondary={report.button} primary={takeNext.button} />
        </>
      }
    >
      <CaseRows
        key={listKey}
        short
        list={list}
        empty={empty}
        header={
          <>
            <BulkRunNotice />
            {!isWide && counts}
            <DraftList />
            <ListTabs
              tab={tab}
              onChange={setTab}
              hasUnrated={list.rows?.some(({ severity }) => severity === null)}
            />
          </>
        }
      />
      {report.dialog}
    </ScreenFrame>
  );
}

interface ListTabsProps {
  tab: Tab;
  onChange: (tab: Tab) => void;
  hasUnrated?: boolean;
}

/** Triage shares the tabs' row, and only while there is something to rate. */
function ListTabs({ tab, onChange, hasUnrated }: ListTabsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.tabRow}>
      <View style={styles.tabs}>
        <Tabs
          options={TABS.map((value) => ({ value, label: t(`home.${value}`) }))}
          value={tab}
          onChange={onChange}
        />
      </View>
      {hasUnrated && (
        <Button
          mode="tonal"
          icon="speedometer"
          label={t('triage.title')}
          onPress={() => navigation.navigate('Triage')}
          style={styles.triage}
        />
      )}
    </View>
  );
}

function useEmptyCard(tab: Tab): EmptyCardProps {
  const { t } = useTranslation();
  const { depotId } = useDepotFilter();
  if (tab === 'mine')
    return { icon: 'account-check', title: t('home.emptyMine'), hint: t('home.emptyMineHint') };
  return {
    icon: 'check-all',
    title: t('home.emptyQueue'),
    hint: t(depotId ? 'home.emptyDepotHint' : 'home.emptyQueueHint'),
  };
}

function QueueCounts(): ReactElement {
  const marks = useMarks();
  const openList = useOpenCaseList();
  const { depotId } = useDepotFilter();
  const { data } = useOverview(depotId);
  return (
    <TileRow>
      {OPEN_STATUSES.map((status) => (
        <CountTile
          key={status}
          {...marks.status(status)}
          count={data?.counts[status] ?? null}
          onPress={() => openList({ status: [status], depot: depotId ?? undefined })}
        />
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  tabRow: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tabs: { flexGrow: 1 },
  triage: { minHeight: TOUCH_TARGET },
});
