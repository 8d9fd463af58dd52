import { invertedSlaPair, SEVERITIES, slaSchema, type Severity, type SlaHours } from '@vehicle-cases/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Choices } from '@/components/common/Choices';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import type { Question } from '@/components/common/use-question';
import { typedNumber } from '@/lib/admin/typed-number';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { changeSlaHours } from '@/store/admin/sources';
import { useSlaHours } from '@/store/common/pickers';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';
import { FormScreen } from './FormScreen';
import { SlaExample } from './SlaExample';

const HOUR_MS = 3_600_000;

export function SlaScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sla = useSlaHours({ afresh: true });
  const heading = { title: t('admin.sla.title'), subtitle: t('admin.sla.about') };
  const hours = sla.data;

  function inDays(typed: string): string | undefined {
    const count = typedNumber(typed);
    return typeof count === 'number' && count >= 24 ? format.duration(count * HOUR_MS) : undefined;
  }

  if (!hours) {
    return (
      <ScreenFrame {...heading}>
        <Loaded query={sla}>{() => null}</Loaded>
      </ScreenFrame>
    );
  }
  return (
    <FormScreen
      {...heading}
      initial={{ ...hours, ...bySeverity(hours, String) }}
      schema={slaSchema}
      toInput={toInput}
      question={(scale) => invertedScaleQuestion(scale, t)}
      save={(_, { edited }) => changeSlaHours(edited)}
    >
      {(form) => (
        <>
          <Notice tone="blue" message={t('admin.sla.standing')} />
          {SEVERITIES.map((severity) => (
            <TextField
              key={severity}
              label={t('admin.sla.label', { severity: t(`common.severity.${severity}`) })}
              hint={
                form.values.opening_hours_for.includes(severity)
                  ? t('admin.hours.whileOpen')
                  : inDays(form.values[severity])
              }
              inputMode="numeric"
              {...form.field(severity)}
            />
          ))}
          <CountedSeverities {...form.field('opening_hours_for')} />
          <SlaExample sla={slaSchema.safeParse(toInput(form.values)).data} />
        </>
      )}
    </FormScreen>
  );
}

function CountedSeverities({
  value,
  onChange,
}: {
  value: Severity[];
  onChange: (chosen: Severity[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('admin.hours.countFor')}
      hint={t('admin.hours.countForHint')}
      options={SEVERITIES.map((severity) => ({ value: severity, label: t(`common.severity.${severity}`) }))}
      value={value}
      onChange={(toggled) =>
        onChange(SEVERITIES.filter((level) => value.includes(level) !== (level === toggled)))
      }
    />
  );
}

function toInput(typed: Record<Severity, string>): unknown {
  return { ...typed, ...bySeverity(typed, typedNumber) };
}

function invertedScaleQuestion(hours: SlaHours, t: TFunction): Question | null {
  const pair = invertedSlaPair(hours);
  if (!pair) return null;
  return {
    title: t('admin.sla.invertedQuestion'),
    message: t('admin.sla.inverted', {
      graver: t(`common.severity.${pair.graver}`),
      graverHours: hours[pair.graver],
      milder: t(`common.severity.${pair.milder}`),
      milderHours: hours[pair.milder],
    }),
    confirmLabel: t('admin.saveAnyway'),
  };
}

function bySeverity<From, To>(
  values: Record<Severity, From>,
  convert: (value: From) => To,
): Record<Severity, To> {
  return Object.fromEntries(SEVERITIES.map((severity) => [severity, convert(values[severity])])) as Record<
    Severity,
    To
  >;
}
