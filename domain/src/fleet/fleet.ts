import { z } from 'zod';
import { emailDomainsField } from '../access/email';
import { SEVERITIES } from '../cases/severity';
import {
  booleanParameter,
  idField,
  nameField,
  parameter,
  textField,
  wholeNumberField,
} from '../input/fields';
import { listQuerySchema } from '../input/page-schemas';
import { scheduleSchema } from './opening-hours';
import { registrationField } from './registration';

export const CATEGORY_KINDS = ['fault', 'damage', 'other'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

const stored = { id: z.uuid(), org_id: z.uuid(), active: z.boolean() };

export const organisationSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  time_zone: z.string(),
  email_domains: z
    .array(z.string())
    .meta({ description: 'Google Workspace domains that may join. Empty for anyone' }),
  created_at: z.iso.datetime(),
});
export type Organisation = z.infer<typeof organisationSchema>;
/** Whether the zone exists is checked by `canonicalTimeZone`, which needs zone data that phones lack. */
export const organisationChangeSchema = z
  .object({
    name: nameField,
    time_zone: textField(1, 100, 'bad_time_zone'),
    email_domains: emailDomainsField,
  })
  .partial();
export type OrganisationChange = z.input<typeof organisationChangeSchema>;

export const depotSchema = z.object({ ...stored, name: z.string(), ...scheduleSchema.shape });
export type Depot = z.infer<typeof depotSchema>;
export const newDepotSchema = z.object({
  name: nameField,
  active: z.boolean().optional(),
  ...scheduleSchema.partial().shape,
});
export type NewDepot = z.input<typeof newDepotSchema>;

export const fleetVehicleSchema = z.object({
  ...stored,
  depot_id: z.uuid(),
  registration: z.string(),
  fleet_number: z.string().nullable(),
  make: z.string(),
  model: z.string(),
  year: z.int().nullable(),
});
export type Vehicle = z.infer<typeof fleetVehicleSchema>;
/** A vehicle as the API gives it. */
export const vehicleRowSchema = fleetVehicleSchema.extend({
  off_road_since: z.iso
    .datetime()
    .nullable()
    .meta({ description: 'When the earliest hold on it began. Null while no case holds it.' }),
});
export type VehicleRow = z.infer<typeof vehicleRowSchema>;
export const vehicleQuerySchema = listQuerySchema.extend({
  off_road: parameter(booleanParameter),
  depot: parameter(idField),
});
export type VehicleQuery = z.output<typeof vehicleQuerySchema>;
export const newVehicleSchema = z.object({
  depot_id: idField,
  registration: registrationField,
  fleet_number: textField(0, 30, 'fleet_number_length')
    .transform((text) => text || null)
    .nullish(),
  make: textField(0, 100, 'optional_name_length').optional(),
  model: textField(0, 100, 'optional_name_length').optional(),
  year: wholeNumberField(1900, 2100, 'year_range').nullish(),
  active: z.boolean().optional(),
});
export type NewVehicle = z.input<typeof newVehicleSchema>;

export const categorySchema = z.object({
  ...stored,
  kind: z.enum(CATEGORY_KINDS),
  name: z.string(),
  suggested_severity: z.enum(SEVERITIES).nullable(),
});
export type Category = z.infer<typeof categorySchema>;
export const newCategorySchema = z.object({
  kind: z.enum(CATEGORY_KINDS),
  name: nameField,
  suggested_severity: z.enum(SEVERITIES).nullish(),
  active: z.boolean().optional(),
});
export type NewCategory = z.input<typeof newCategorySchema>;
