import { isAlwaysOpen, SEVERITIES, type Sla } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Fact } from '@/components/common/Fact';
import { Notice } from '@/components/common/Notice';
import { namedOption } from '@/components/common/options';
import { Section } from '@/components/common/Section';
import { Select } from '@/components/common/Select';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { useSlaExample } from '@/store/admin/sla-example';
import { useDepots } from '@/store/common/pickers';

/** The deadlines that the form's values would give, as the server works them out. */
export function SlaExample({ sla }: { sla: Sla | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const depots = (useDepots().data ?? []).filter(({ active }) => active);
  const depot =
    depots.find(({ id }) => id === chosenId) ?? depots.find((one) => !isAlwaysOpen(one)) ?? depots[0];
  const { example, problem } = useSlaExample(sla && depot && { ...sla, depot_id: depot.id });
  if (!depot) return null;

  const isInverted =
    example &&
    SEVERITIES.slice(1).some((milder, place) => example.due[milder] < example.due[SEVERITIES[place]!]);
  const hoursAreMissing = Boolean(sla?.opening_hours_for.length) && isAlwaysOpen(depot);
  return (
    <Section title={t('admin.hours.example')}>
      {depots.length > 1 && (
        <Select
          label={t('admin.field.depot_id')}
          options={depots.map(namedOption)}
          value={depot.id}
          onChange={setChosenId}
        />
      )}
      <Notice tone="amber" message={sla ? problem : t('admin.hours.noExample')} />
      {example && (
        <Card testID="sla-example">
          <AppText>{t('admin.hours.reported', { time: format.weekdayAndTime(example.reported) })}</AppText>
          {SEVERITIES.map((severity) => (
            <Fact key={severity} label={t(`common.severity.${severity}`)}>
              {format.weekdayAndTime(example.due[severity])}
            </Fact>
          ))}
        </Card>
      )}
      {isInverted && <Notice tone="amber" message={t('admin.hours.inverted')} />}
      {hoursAreMissing && <Notice tone="blue" message={t('admin.hours.missing', { depot: depot.name })} />}
    </Section>
  );
}
