import type { Topic } from '../navigation/routes';
import { OffRoadScreen } from './OffRoadScreen';
import { VehicleDetailScreen } from './VehicleDetailScreen';

export type VehiclesParams = { OffRoad: undefined; VehicleDetail: { id: string } };

export const vehiclesTopic: Topic = {
  screens: [
    { name: 'OffRoad', path: 'off-road', permission: 'see_all_cases', component: OffRoadScreen },
    {
      name: 'VehicleDetail',
      path: 'vehicles/:id',
      permission: 'see_all_cases',
      component: VehicleDetailScreen,
    },
  ],
};
