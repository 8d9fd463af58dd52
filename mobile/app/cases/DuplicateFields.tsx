import { byAge, excerpt, isLowerSeverity } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Choices } from '@/components/common/Choices';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { useMarks } from '@/lib/theme/marks';
import { useNow } from '@/store/api/clock';
import { useOtherOpenCases } from '@/store/cases/queries';
import { Loaded } from '../frame/Loaded';
import type { ActionFields, PickerProps, WarningProps } from './action-spec';

const EXCERPT = { characters: 120, lines: 2 };

export function MainCaseChoice({ item, value, onChange }: PickerProps<string>): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  const format = useFormat();
  const now = useNow();
  return (
    <Loaded query={useOtherOpenCases(item)}>
      {(others) =>
        others.length === 0 ? (
          <Notice tone="blue" message={t('handling.duplicate.none', { registration: item.registration })} />
        ) : (
          <>
            <Choices
              label={t('handling.duplicate.label')}
              options={others.map((other) => ({
                value: other.id,
                label: [
                  `#${other.number}`,
                  other.category_name,
                  marks.severity(other.severity).label,
                  format.ago(other.created_at, now),
                ].join(' · '),
                detail: excerpt(other.description, EXCERPT.characters, EXCERPT.lines),
              }))}
              value={value ?? null}
              onChange={onChange}
            />
            <AppText muted>{t('handling.duplicate.effect')}</AppText>
          </>
        )
      }
    </Loaded>
  );
}

/** The main case keeps its own age and severity, so the fault could lose its place in the queue. */
export function MainCaseWarning({
  item,
  values,
}: WarningProps<ActionFields<'duplicate'>>): ReactElement | null {
  const { t } = useTranslation();
  const main = useOtherOpenCases(item).data?.find(({ id }) => id === values.to);
  if (!main) return null;
  const isOlder = byAge(item, main) < 0;
  // An unrated report counts as its suggestion, or merging it would be a way to rate it low unwarned.
  const isGraver = main.severity
    ? isLowerSeverity(main.severity, item.severity ?? item.suggested_severity)
    : item.severity !== null || (main.drivable && !item.drivable);
  if (!isOlder && !isGraver) return null;
  const warning = isOlder && isGraver ? 'olderAndGraver' : isOlder ? 'older' : 'graver';
  return <Notice tone="amber" message={t(`handling.duplicate.${warning}`, { number: main.number })} />;
}
