import { z } from 'zod';
import { says } from '../input/check';
import { idField, textField, timeField } from '../input/fields';
import { odometerField } from '../input/odometer';

export const DESCRIPTION_LENGTH = { min: 10, max: 2000 };

export const descriptionField = textField(
  DESCRIPTION_LENGTH.min,
  DESCRIPTION_LENGTH.max,
  'description_length',
);
export const locationTextField = textField(0, 200, 'location_length');

function degreesField(limit: number): z.ZodNumber {
  return z.number().min(-limit, says('bad_position')).max(limit, says('bad_position'));
}

export const newReportSchema = z
  .object({
    client_id: idField,
    vehicle_id: idField,
    category_id: idField,
    description: descriptionField,
    drivable: z.boolean(),
    odometer_km: odometerField.nullable().default(null),
    lat: degreesField(90).nullable().default(null),
    lng: degreesField(180).nullable().default(null),
    location_text: locationTextField.nullish().transform((text) => text || null),
    reported_at: timeField.nullable().default(null),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), { path: ['lat'], ...says('bad_position') });

export type NewReport = z.input<typeof newReportSchema>;
export type Report = z.output<typeof newReportSchema>;

const NOTABLE_DELAY_MS = 5 * 60_000;

/** The phone's time of a report, when it differs enough from the server's to be worth showing. */
export function notableReportTime(report: { reported_at: string | null; created_at: string }): string | null {
  const { reported_at, created_at } = report;
  if (reported_at === null) return null;
  return Math.abs(Date.parse(created_at) - Date.parse(reported_at)) > NOTABLE_DELAY_MS ? reported_at : null;
}
