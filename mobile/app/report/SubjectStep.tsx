import { useState, type ReactElement } from 'react';
import { EmptyCard } from '@/components/common/EmptyCard';
import { Notice } from '@/components/common/Notice';
import { CategoryFields } from '@/components/report/CategoryFields';
import { VehicleField } from '@/components/report/VehicleField';
import { useTranslation } from '@/lib/i18n';
import type { ReportForm } from '@/lib/report/form';
import { likelyVehicle, vehiclesToOffer } from '@/lib/report/vehicle-order';
import { useCategories, useVehicles } from '@/store/common/pickers';
import { changeForm } from '@/store/report/form';
import { recentVehicles, reportedVehicles } from '@/store/report/recent-vehicles';
import { useCan, useMembership } from '@/store/session';
import { Loaded } from '../frame/Loaded';
import { StepFrame } from './StepFrame';
import { useRetiredChoices } from './use-retired-choices';
import { useStepCheck } from './use-step-check';

export function SubjectStep({ form, onNext }: { form: ReportForm; onNext: () => void }): ReactElement {
  const { t } = useTranslation();
  const fleet = useVehicles();
  const allCategories = useCategories();
  const { depot_id } = useMembership();
  const hint = t(useCan('administer') ? 'report.addInAdmin' : 'report.askAdmin');
  const [recentIds] = useState(recentVehicles);
  const [reportedIds] = useState(reportedVehicles);
  const vehicles = vehiclesToOffer(fleet.data ?? [], recentIds, depot_id);
  const categories = allCategories.data?.filter(({ active }) => active) ?? [];
  const retired = useRetiredChoices(form);
  const vehicle = form.vehicle ?? likelyVehicle(vehicles, reportedIds);
  const offered = {
    vehicle: retired.vehicle ? null : vehicle,
    kind: categories.some(({ kind }) => kind === form.kind) ? form.kind : null,
    category: retired.category ? null : form.category,
  };
  const { errors, passes } = useStepCheck({ ...form, ...offered });

  function next(): void {
    if (!passes()) return;
    changeForm({ vehicle });
    onNext();
  }

  if (vehicles.length === 0 || categories.length === 0) {
    const lacksVehicles = vehicles.length === 0;
    return (
      <StepFrame form={form}>
        <Loaded<unknown> query={lacksVehicles ? fleet : allCategories}>
          {() => (
            <EmptyCard
              icon={lacksVehicles ? 'truck-outline' : 'shape-outline'}
              title={t(lacksVehicles ? 'report.noVehicles' : 'report.noCategories')}
              hint={hint}
            />
          )}
        </Loaded>
      </StepFrame>
    );
  }
  return (
    <StepFrame form={form} primary={{ label: t('common.next'), onPress: next }}>
      <Notice
        tone="amber"
        message={retired.vehicle && t('report.retiredVehicle', { name: retired.vehicle })}
      />
      <VehicleField
        vehicles={vehicles}
        recentIds={reportedIds}
        value={offered.vehicle}
        onChange={(chosen) => changeForm({ vehicle: chosen })}
        error={errors.vehicle}
      />
      <Notice
        tone="amber"
        message={retired.category && t('report.retiredCategory', { name: retired.category })}
      />
      <CategoryFields
        categories={categories}
        value={offered}
        onChange={(choice) => changeForm({ ...choice, vehicle })}
        errors={errors}
      />
    </StepFrame>
  );
}
