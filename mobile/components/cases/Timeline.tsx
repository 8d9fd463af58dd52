import type { NamedNote, TimelineEvent } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { holdLines } from '@/lib/cases/hold-sentences';
import { erasableIn, keyOf, timelineOf } from '@/lib/cases/timeline';
import { useTranslation } from '@/lib/i18n';
import { TimelineEntry } from './TimelineEntry';

const LATEST_SHOWN = 30;

interface Props {
  label: string;
  events: TimelineEvent[];
  notes?: NamedNote[];
  /** Those of the events to mark as new to the reader. */
  newEvents?: TimelineEvent[];
  /** A reporter is shown none. */
  showsFlags?: boolean;
  now: Date;
  /** Gives each entry that has something to erase a button for it. */
  onErase?: (key: string) => void;
}

export function Timeline({
  label,
  events,
  notes = [],
  newEvents = [],
  showsFlags,
  now,
  onErase,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const holds = holdLines(events, t);
  const entries = timelineOf(events, notes);
  const shown = showsAll ? entries : entries.slice(-LATEST_SHOWN);
  const count = entries.length - shown.length;
  return (
    <>
      {count > 0 && (
        <Button mode="text" label={t('handling.earlier', { count })} onPress={() => setShowsAll(true)} />
      )}
      <View role="list" aria-label={label}>
        {shown.map((entry, place) => (
          <TimelineEntry
            key={keyOf(entry)}
            entry={entry}
            hold={holds.get(keyOf(entry))}
            now={now}
            showsFlags={showsFlags}
            isNew={newEvents.some((event) => keyOf(event) === keyOf(entry))}
            onErase={onErase && erasableIn(entry, events) ? () => onErase(keyOf(entry)) : undefined}
            continues={place < shown.length - 1}
          />
        ))}
      </View>
    </>
  );
}
