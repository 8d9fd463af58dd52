import { deferredScreen } from '../navigation/deferred-screen';
import type { ScreenEntry, Topic } from '../navigation/routes';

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
  { name: 'Admin', path: 'admin', component: deferredScreen('AdminScreen') },
  { name: 'Depots', path: 'admin/depots', component: deferredScreen('DepotsScreen') },
  { name: 'Depot', path: 'admin/depots/:id', component: deferredScreen('DepotScreen') },
  { name: 'Vehicles', path: 'admin/vehicles', component: deferredScreen('VehiclesScreen') },
  { name: 'ImportVehicles', path: 'admin/vehicles/import', component: deferredScreen('ImportScreen') },
  { name: 'Vehicle', path: 'admin/vehicles/:id', component: deferredScreen('VehicleScreen') },
  { name: 'Categories', path: 'admin/categories', component: deferredScreen('CategoriesScreen') },
  { name: 'Category', path: 'admin/categories/:id', component: deferredScreen('CategoryScreen') },
  { name: 'Members', path: 'admin/members', component: deferredScreen('MembersScreen') },
  { name: 'NewMember', path: 'admin/members/new', component: deferredScreen('NewInviteScreen') },
  { name: 'Member', path: 'admin/members/:id', component: deferredScreen('MemberScreen') },
  { name: 'Invites', path: 'admin/invites', component: deferredScreen('InvitesScreen') },
  { name: 'NewInvite', path: 'admin/invites/new', component: deferredScreen('NewInviteScreen') },
  { name: 'Invite', path: 'admin/invites/:code', component: deferredScreen('InviteScreen') },
  { name: 'ApiKeys', path: 'admin/api-keys', component: deferredScreen('ApiKeysScreen') },
  { name: 'NewApiKey', path: 'admin/api-keys/new', component: deferredScreen('NewApiKeyScreen') },
  { name: 'Sla', path: 'admin/sla', component: deferredScreen('SlaScreen') },
  { name: 'Organisation', path: 'admin/organisation', component: deferredScreen('OrganisationScreen') },
  { name: 'AdminLog', path: 'admin/log', component: deferredScreen('AdminLogScreen') },
];

export const adminTopic: Topic = {
  screens: SCREENS.map((screen) => ({ ...screen, permission: 'administer' })),
};
