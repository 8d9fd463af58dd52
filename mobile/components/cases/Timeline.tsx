import type { TimelineEvent } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { holdLines } from '@/lib/cases/hold-sentences';
import { TimelineEntry } from './TimelineEntry';

interface Props {
  label: string;
  events: TimelineEvent[];
  /** Those of the events to mark as new to the reader. */
  newEvents?: TimelineEvent[];
  now: Date;
}

export function Timeline({ label, events, newEvents = [], now }: Props): ReactElement {
  const holds = holdLines(events, useTranslation().t);
  return (
    <View role="list" aria-label={label}>
      {events.map((event, place) => (
        <TimelineEntry
          key={event.id}
          event={event}
          hold={holds.get(event.id)}
          now={now}
          isNew={newEvents.some(({ id }) => id === event.id)}
          continues={place < events.length - 1}
        />
      ))}
    </View>
  );
}
