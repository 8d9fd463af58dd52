import type { Vehicle } from '@vehicle-cases/domain';
import { sql } from 'kysely';
import { asCaller, type Routes } from '../platform/routes';
import { workbookBody, workbookResponse, type Column } from '../platform/workbook';
import { plateOrder, selectVehicles } from './vehicles';

type Row = Vehicle & { depot_name: string };

/** The import knows each of these headings. */
const COLUMNS: Column<Row>[] = [
  { en: 'Registration', sv: 'Registreringsnummer', width: 22, of: (row) => row.registration },
  { en: 'Fleet number', sv: 'Internnummer', width: 16, of: (row) => row.fleet_number },
  { en: 'Make', sv: 'Märke', width: 18, of: (row) => row.make },
  { en: 'Model', sv: 'Modell', width: 22, of: (row) => row.model },
  { en: 'Year', sv: 'Årsmodell', width: 12, of: (row) => row.year },
  { en: 'Depot', sv: 'Depå', width: 22, of: (row) => row.depot_name },
  { en: 'Active', sv: 'Aktiv', width: 10, of: (row) => row.active },
];

export const vehicleWorkbookRoutes: Routes = async (app, services) => {
  app.get(
    '/exports/vehicles.xlsx',
    {
      config: { access: 'administer', queue: 'exports' },
      schema: {
        summary: 'The fleet as a workbook, which imports again unchanged',
        response: { 200: workbookResponse },
      },
    },
    async (request, reply) => {
      const vehicles = await asCaller(services, request, (db, { org_id }) =>
        selectVehicles(db, org_id)
          .select(sql<string>`(select name from depots where id = vehicles.depot_id)`.as('depot_name'))
          .orderBy(plateOrder(sql.ref('registration')))
          .execute(),
      );
      const title = { en: 'Vehicles', sv: 'Fordon' };
      return workbookBody(reply, { fileName: 'vehicles.xlsx', title, columns: COLUMNS, batches: [vehicles] });
    },
  );
};
