import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { authorOf, type ErasablePart, type TimelineItem } from '@/lib/cases/timeline';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { formatPosition } from '@/lib/report/format';

interface Props {
  entry: TimelineItem;
  part: ErasablePart;
  /** The photo, if the entry is one. */
  children: ReactNode;
}

/** Exactly what erasing an entry will remove. */
export function ErasedContent({ entry, part, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card tone="red" testID="erased-content">
      <AppText variant="titleMedium" tone="red" bold>
        {t(`erasure.question.${part}`)}
      </AppText>
      {textsOf(entry).map((text, place) => (
        <AppText key={place} variant="bodyLarge">
          {text}
        </AppText>
      ))}
      {children}
      <AppText variant="bodySmall" muted>
        {`${authorOf(entry, t).name} · ${format.dateTime(entry.created_at)}`}
      </AppText>
    </Card>
  );
}

function textsOf(entry: TimelineItem): string[] {
  if (entry.type !== 'created') return entry.text === null ? [] : [entry.text];
  const { description, location_text, lat, lng } = entry.details.report;
  const position = lat === null || lng === null ? null : formatPosition({ lat, lng });
  return [description, location_text, position].filter((text) => text !== null);
}
