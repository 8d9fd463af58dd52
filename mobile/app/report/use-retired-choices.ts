import { isRetired, type ReportForm } from '@/lib/report/form';
import { useCategories, useVehicles } from '@/store/common/pickers';

/** The form's choices that have been deactivated since they were made, by name. */
export function useRetiredChoices({ vehicle, category }: ReportForm): {
  vehicle?: string;
  category?: string;
} {
  const vehicles = useVehicles().data;
  const categories = useCategories().data;
  return {
    vehicle: isRetired(vehicle, vehicles) ? vehicle?.registration : undefined,
    category: isRetired(category, categories) ? category?.name : undefined,
  };
}
