import { useState, type ReactElement } from 'react';
import { ButtonPair } from '@/components/common/ButtonPair';
import { EmptyCard } from '@/components/common/EmptyCard';
import { useTranslation } from '@/lib/i18n';
import { useDepotFilter } from '@/store/cases/filters';
import { useOpenCase } from '@/store/cases/shown-version';
import { useDepotName } from '@/store/common/pickers';
import { useTriage, type Triage } from '@/store/triage/use-triage';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';
import { useShortcuts } from '../frame/use-shortcuts';
import type { ScreenProps } from '../navigation/routes';
import { TriageCase, type TriageCaseProps } from './TriageCase';

export function TriageScreen({ navigation }: ScreenProps<'Triage'>): ReactElement {
  const { t } = useTranslation();
  const { depotId } = useDepotFilter();
  const triage = useTriage(depotId);
  const [assigning, setAssigning] = useState(false);
  const { current, query, unrated, back } = triage;
  const count = query.data && t(query.data.more ? 'triage.manyLeft' : 'triage.left', { count: unrated });
  const subtitle = [count, useDepotName()(depotId)].filter(Boolean).join(' · ');
  useShortcuts({ arrowleft: back, b: back }, current === null);

  if (current) {
    const shared = { triage, subtitle, assigning, onAssigning: setAssigning };
    return <CurrentCase key={current.id} {...current} {...shared} />;
  }
  return (
    <ScreenFrame
      title={t('triage.title')}
      subtitle={subtitle}
      footer={
        <ButtonPair
          secondary={back && { label: t('triage.previous'), icon: 'chevron-left', onPress: back }}
          primary={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      }
    >
      <Loaded query={query}>{() => <NothingLeft triage={triage} atDepot={depotId !== null} />}</Loaded>
    </ScreenFrame>
  );
}

function CurrentCase({ id, ...props }: Omit<TriageCaseProps, 'open'> & { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useOpenCase(id);
  if (query.data) return <TriageCase {...props} open={query.data} />;
  return (
    <ScreenFrame title={t('triage.title')} subtitle={props.subtitle}>
      <Loaded query={query}>{() => null}</Loaded>
    </ScreenFrame>
  );
}

function NothingLeft({ triage, atDepot }: { triage: Triage; atDepot: boolean }): ReactElement {
  const { t } = useTranslation();
  return triage.skipped > 0 ? (
    <EmptyCard
      icon="debug-step-over"
      title={t('triage.skipped', { count: triage.skipped })}
      action={{ label: t('triage.showSkipped'), onPress: triage.showSkipped }}
    />
  ) : (
    <EmptyCard
      icon="check-all"
      title={t('triage.done')}
      hint={t(atDepot ? 'triage.doneHereHint' : 'triage.doneHint')}
    />
  );
}
