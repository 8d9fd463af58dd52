import type { ScreenEntry, Topic } from '../navigation/routes';
import { AdminLogScreen } from './AdminLogScreen';
import { AdminScreen } from './AdminScreen';
import { ApiKeysScreen } from './ApiKeysScreen';
import { CategoriesScreen, CategoryScreen } from './CategoryScreens';
import { DepotScreen, DepotsScreen } from './DepotScreens';
import { ImportScreen } from './ImportScreen';
import { InviteScreen } from './InviteScreen';
import { InvitesScreen } from './InvitesScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';
import { NewApiKeyScreen } from './NewApiKeyScreen';
import { NewInviteScreen } from './NewInviteScreen';
import { OrganisationScreen } from './OrganisationScreen';
import { SlaScreen } from './SlaScreen';
import { VehicleScreen, VehiclesScreen } from './VehicleScreens';

export type AdminParams = {
  Admin: undefined;
  Depots: undefined;
  Depot: { id: string };
  Vehicles: undefined;
  ImportVehicles: undefined;
  Vehicle: { id: string };
  Categories: undefined;
  Category: { id: string };
  Members: undefined;
  NewMember: undefined;
  Member: { id: string };
  Invites: undefined;
  NewInvite: undefined;
  Invite: { code: string };
  ApiKeys: undefined;
  NewApiKey: undefined;
  Sla: undefined;
  Organisation: undefined;
  AdminLog: undefined;
};

const SCREENS: ScreenEntry[] = [
  { name: 'Admin', path: 'admin', component: AdminScreen },
  { name: 'Depots', path: 'admin/depots', component: DepotsScreen },
  { name: 'Depot', path: 'admin/depots/:id', component: DepotScreen },
  { name: 'Vehicles', path: 'admin/vehicles', component: VehiclesScreen },
  { name: 'ImportVehicles', path: 'admin/vehicles/import', component: ImportScreen },
  { name: 'Vehicle', path: 'admin/vehicles/:id', component: VehicleScreen },
  { name: 'Categories', path: 'admin/categories', component: CategoriesScreen },
  { name: 'Category', path: 'admin/categories/:id', component: CategoryScreen },
  { name: 'Members', path: 'admin/members', component: MembersScreen },
  { name: 'NewMember', path: 'admin/members/new', component: NewInviteScreen },
  { name: 'Member', path: 'admin/members/:id', component: MemberScreen },
  { name: 'Invites', path: 'admin/invites', component: InvitesScreen },
  { name: 'NewInvite', path: 'admin/invites/new', component: NewInviteScreen },
  { name: 'Invite', path: 'admin/invites/:code', component: InviteScreen },
  { name: 'ApiKeys', path: 'admin/api-keys', component: ApiKeysScreen },
  { name: 'NewApiKey', path: 'admin/api-keys/new', component: NewApiKeyScreen },
  { name: 'Sla', path: 'admin/sla', component: SlaScreen },
  { name: 'Organisation', path: 'admin/organisation', component: OrganisationScreen },
  { name: 'AdminLog', path: 'admin/log', component: AdminLogScreen },
];

export const adminTopic: Topic = {
  screens: SCREENS.map((screen) => ({ ...screen, permission: 'administer' })),
};
