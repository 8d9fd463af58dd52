import type { TimelineEvent } from '@vehicle-cases/domain';
import { eventSentence } from '@/lib/cases/event-table';

const rerated = { type: 'severity_set', details: { from_due_at: 'old', to_due_at: 'new' } } as const;
const handedOver = { type: 'assigned', from_value: 'hugo', from_name: 'Hugo', to_name: 'Hanna' } as const;

it.each<[Partial<TimelineEvent>, string, string]>([
  [
    { ...rerated, from_value: 'medium', to_value: 'high' },
    'raised severity from medium to high; now due <new> (was <old>)',
    'höjde allvarlighetsgraden från medel till hög; ska nu vara klart <new> (tidigare <old>)',
  ],
  [
    { ...handedOver, to_value: 'hanna' },
    'reassigned the case from Hugo to Hanna',
    'omfördelade ärendet från Hugo till Hanna',
  ],
  [{ ...handedOver, to_value: 'actor' }, 'took over the case from Hugo', 'tog över ärendet från Hugo'],
  [
    { type: 'assigned', to_value: 'actor', details: { passed_over: 1 } },
    'took the case, ahead of 1 case in the queue',
    'tog ärendet, före 1 ärende i kön',
  ],
  [
    { type: 'status_changed', from_value: 'waiting', to_value: 'in_progress' },
    'resumed work',
    'återupptog arbetet',
  ],
  [
    { type: 'reopened', from_value: 'resolved', to_value: 'assigned' },
    'reopened the case',
    'öppnade ärendet igen',
  ],
  [
    { type: 'status_changed', to_value: 'waiting', details: { until: '2027-03-04' } },
    'paused work to wait for parts, expected 4 Mar 2027',
    'pausade arbetet i väntan på delar, som väntas 4 mars 2027',
  ],
  [
    { type: 'status_changed', to_value: 'rejected', details: { duplicate_of: 'main' } },
    'marked the case as already reported',
    'markerade ärendet som redan anmält',
  ],
])('words an event in both languages (%#)', (values, english, swedish) => {
  const event = { actor_id: 'actor', from_value: null, details: {}, ...values } as TimelineEvent;
  const formatTime = (time: string): string => `<${time}>`;
  expect([eventSentence(event, 'en', formatTime), eventSentence(event, 'sv', formatTime)]).toEqual([
    english,
    swedish,
  ]);
});
