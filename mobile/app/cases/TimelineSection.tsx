import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Fingerprint } from '@/components/cases/Fingerprint';
import { Timeline } from '@/components/cases/Timeline';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { useTranslation } from '@/lib/i18n';
import type { OpenCase } from '@/store/cases/shown-version';
import { useCan } from '@/store/session';

/** Erasing is rare, so an admin's buttons for it show only when asked for. */
export function TimelineSection({ open, now }: { open: OpenCase; now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showsFlags = useCan('see_all_cases');
  const [erasing, setErasing] = useState(false);
  const { id, events, last_seq, fingerprint } = open.version;
  const title = t('handling.section.timeline');
  const eraser = useCan('administer') && (
    <IconButton
      icon={erasing ? 'close' : 'eraser'}
      label={t(erasing ? 'erasure.stop' : 'erasure.start')}
      onPress={() => setErasing(!erasing)}
    />
  );
  return (
    <Section title={title} action={eraser}>
      {erasing && <Notice tone="blue" icon="eraser" message={t('erasure.choose')} />}
      <Card>
        <Timeline
          label={title}
          events={events}
          notes={open.latest.notes}
          showsFlags={showsFlags}
          newEvents={open.newEvents}
          now={now}
          onErase={erasing ? (entry) => navigation.navigate('Erase', { id, entry }) : undefined}
        />
      </Card>
      <Fingerprint label={t('handling.timeline.fingerprint', { seq: last_seq })} hash={fingerprint} />
      <Button
        mode="text"
        icon="shield-search"
        label={t('record.check')}
        onPress={() => navigation.navigate('CheckRecord', { id })}
      />
    </Section>
  );
}
