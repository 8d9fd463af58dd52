import { registrationKey, type Vehicle } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { Question } from '@/components/common/use-question';

/** Null unless this save makes two registrations that differ only in hyphens. An equal one is refused by the server. */
export function similarVehicleQuestion(
  fleet: Vehicle[],
  id: string,
  registration: string,
  t: TFunction,
): Question | null {
  const key = registrationKey(registration);
  const alike = fleet.filter((vehicle) => registrationKey(vehicle.registration) === key);
  const similar = alike.find((vehicle) => vehicle.id !== id);
  if (!similar || alike.some((vehicle) => vehicle.registration === registration)) return null;
  return {
    title: t('admin.duplicateName.question', { name: similar.registration }),
    message: t('admin.vehicles.similar', { registration }),
    confirmLabel: t('admin.saveAnyway'),
  };
}
