import { SEVERITIES, type FullCase } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Fact } from '@/components/common/Fact';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { casesPassedOver } from '@/lib/cases/action-form';
import { HAS_KEYS } from '@/lib/device/keys';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { LARGEST_PINNED_TEXT } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';

interface Props {
  item: FullCase;
}

/** No form follows the tap, so what a low rating would record stands above the buttons. */
export function LowRatingNote({ item }: Props): ReactElement | null {
  const { t } = useTranslation();
  const marks = useMarks();
  const standard = item.severity ?? item.suggested_severity;
  if (standard === null || standard === 'low') return null;
  return (
    <AppText tone="amber" maxFontSizeMultiplier={LARGEST_PINNED_TEXT}>
      {t(item.severity ? 'triage.lowering' : 'triage.belowSuggestion', {
        severity: marks.severity(standard).label,
      })}
    </AppText>
  );
}

export function AssignmentNote({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const count = casesPassedOver(item);
  const sentences = [
    count > 0 && t('triage.passesOver', { count, depot: item.depot_name }),
    item.would_self_promote && t('triage.selfPromotion'),
  ];
  return <Notice tone="amber" icon="debug-step-over" message={sentences.filter(Boolean).join(' ')} />;
}

/** What each level means, and the deadline that it would give this case. */
export function SeverityScale({ item, now }: Props & { now: Date }): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const format = useFormat();
  return (
    <Section title={t('triage.scale')}>
      <Card>
        {SEVERITIES.map((severity) => {
          const dueAt = severity === item.severity ? item.due_at : item.deadlines?.[severity];
          const due = dueAt && t('triage.due', { time: format.moment(dueAt, now) });
          return (
            <Fact key={severity} label={marks.severity(severity).label}>
              {[t(`rating.means.${severity}`), due].filter(Boolean).join('\n')}
            </Fact>
          );
        })}
      </Card>
      {HAS_KEYS && <AppText muted>{t('triage.keys')}</AppText>}
    </Section>
  );
}
