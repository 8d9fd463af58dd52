import { deferredScreen } from '../navigation/deferred-screen';
import type { Topic } from '../navigation/routes';

export type VehiclesParams = { OffRoad: undefined; VehicleDetail: { id: string } };

export const vehiclesTopic: Topic = {
  screens: [
    {
      name: 'OffRoad',
      path: 'off-road',
      permission: 'see_all_cases',
      component: deferredScreen('OffRoadScreen'),
    },
    {
      name: 'VehicleDetail',
      path: 'vehicles/:id',
      permission: 'see_all_cases',
      component: deferredScreen('VehicleDetailScreen'),
    },
  ],
};
