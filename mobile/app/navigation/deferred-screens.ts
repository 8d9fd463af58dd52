// The screens that a browser fetches after the first one is drawn. They share one script, since Metro would put
// whatever two scripts have in common into a third, and load that before the first screen.
export { AdminLogScreen } from '../admin/AdminLogScreen';
export { AdminScreen } from '../admin/AdminScreen';
export { ApiKeysScreen } from '../admin/ApiKeysScreen';
export { CategoriesScreen, CategoryScreen } from '../admin/CategoryScreens';
export { DepotScreen, DepotsScreen } from '../admin/DepotScreens';
export { ImportScreen } from '../admin/ImportScreen';
export { InviteScreen } from '../admin/InviteScreen';
export { InvitesScreen } from '../admin/InvitesScreen';
export { MemberScreen } from '../admin/MemberScreen';
export { MembersScreen } from '../admin/MembersScreen';
export { NewApiKeyScreen } from '../admin/NewApiKeyScreen';
export { NewInviteScreen } from '../admin/NewInviteScreen';
export { OrganisationScreen } from '../admin/OrganisationScreen';
export { SlaScreen } from '../admin/SlaScreen';
export { VehicleScreen, VehiclesScreen } from '../admin/VehicleScreens';
export { AlertsScreen } from '../alerts/AlertsScreen';
export { BulkActionScreen } from '../bulk/BulkActionScreen';
export { CaseActionScreen } from '../cases/CaseActionScreen';
export { EraseScreen } from '../erasure/EraseScreen';
export { OverviewScreen } from '../overview/OverviewScreen';
export { DevicesScreen } from '../profile/DevicesScreen';
export { ProfileScreen } from '../profile/ProfileScreen';
export { CheckRecordScreen } from '../record/CheckRecordScreen';
export { StatisticsScreen } from '../statistics/StatisticsScreen';
export { TriageScreen } from '../triage/TriageScreen';
export { OffRoadScreen } from '../vehicles/OffRoadScreen';
export { VehicleDetailScreen } from '../vehicles/VehicleDetailScreen';
