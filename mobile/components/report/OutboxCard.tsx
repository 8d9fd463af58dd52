import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { canWithdraw, type Draft, type DraftState } from '@/lib/report/draft';
import type { Mark } from '@/lib/theme/marks';
import { vehicleLabel } from '@/lib/vehicles/name';
import type { ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';
import { UntoldNotice } from '../vehicles/UntoldNotice';
import { DraftCard } from './DraftCard';

const LOOKS: Record<DraftState, Omit<Mark, 'label'>> = {
  sending: { tone: 'blue', icon: 'cloud-upload' },
  offline: { tone: 'amber', icon: 'cloud-off-outline' },
  retrying: { tone: 'amber', icon: 'clock-outline' },
  stopped: { tone: 'red', icon: 'cloud-alert' },
  refused: { tone: 'red', icon: 'alert-circle' },
  photo_problem: { tone: 'red', icon: 'image-off' },
};

const SENT_AUTOMATICALLY: DraftState[] = ['sending', 'offline', 'retrying'];

interface Props {
  draft: Draft;
  state: DraftState;
  onSend: () => void;
  onEdit: () => void;
  onDiscard: () => void;
  onDropPhoto: (photoId: string) => void;
}

export function OutboxCard({ draft, state, onSend, onEdit, onDiscard, onDropPhoto }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { vehicle, category, payload, photos, filed } = draft;
  const count = photos.length;
  const progress = filed && t('report.drafts.filed', { number: filed.number, count });
  const photoCount = !filed && count > 0 && t('report.photos.pill', { count });
  const keepOpen = SENT_AUTOMATICALLY.includes(state) && t('report.drafts.keepOpen');
  // "Could not be sent" above a received case would invite the same report again.
  const resting = state === 'retrying' || state === 'stopped';
  const wording = filed && resting ? (`${state}_photos` as const) : state;
  const send: ButtonProps = { label: t('report.drafts.sendNow'), icon: 'send', onPress: onSend };
  const withdraw: ButtonProps[] = [
    { label: t('report.drafts.discard'), danger: true, onPress: onDiscard },
    { label: t('common.edit'), icon: 'pencil', onPress: onEdit },
  ];
  return (
    <DraftCard
      title={`${vehicleLabel(vehicle)} · ${category.name}`}
      note={[format.dateTime(payload.reported_at), photoCount].filter(Boolean).join(' · ')}
      excerpt={payload.description}
      state={{ ...LOOKS[state], label: t(`report.drafts.state.${wording}`) }}
      explanation={[progress, state !== 'sending' && draft.last_error, keepOpen].filter(Boolean).join(' ')}
      actions={[...(canWithdraw(draft) ? withdraw : []), ...(resting ? [send] : [])]}
    >
      {!payload.drivable && !filed && <UntoldNotice mayHaveArrived={!canWithdraw(draft)} />}
      {photos.map(
        ({ id, problem }) =>
          problem && (
            <Notice
              key={id}
              icon="image-off"
              message={problem.kind === 'missing' ? t('report.drafts.missingPhoto') : problem.message}
              action={{ label: t('report.drafts.dropPhoto'), danger: true, onPress: () => onDropPhoto(id) }}
            />
          ),
      )}
    </DraftCard>
  );
}
