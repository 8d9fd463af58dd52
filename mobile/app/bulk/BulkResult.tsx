import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { CaseLines, type CaseLine } from '@/components/bulk/CaseLines';
import { AppText } from '@/components/common/AppText';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { Progress } from '@/components/common/Progress';
import { MOST_SELECTED } from '@/lib/bulk/plan';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { continueRun, dismissRun, stopRun, useBulkRun, type BulkRun, type RunStep } from '@/store/bulk/run';
import { setSelectionToReview } from '@/store/bulk/selection';
import { ScreenFrame } from '../frame/ScreenFrame';

/** A run's progress, and then each case that was not done, and why. */
export function BulkResult({ run }: { run: BulkRun }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activity, failure } = useBulkRun();
  const { steps, unchanged } = run;
  const idle = activity === 'idle';
  const pending = steps.filter((step) => 'action' in step).length;
  const notDone = steps.filter(({ state }) => (idle ? state !== 'done' : state === 'refused'));
  const progress = progressText(run, t);
  const finished = idle && pending === 0;

  useEffect(
    () => (finished ? navigation.addListener('beforeRemove', dismissRun) : undefined),
    [finished, navigation],
  );

  return (
    <ScreenFrame
      title={t(`bulk.action.${run.type}`)}
      subtitle={t('bulk.cases', { count: steps.length + unchanged })}
      footer={<RunButtons run={run} />}
    >
      {idle ? (
        <Notice tone={notDone.length > 0 ? 'amber' : 'green'} message={progress} />
      ) : (
        <Progress label={progress} done={steps.length - pending} total={steps.length} />
      )}
      <Notice tone="blue" message={activity === 'waiting' ? t('bulk.waiting') : null} />
      {idle && pending > 0 && (
        <Notice tone={failure ? 'red' : 'blue'} title={failure ?? undefined} message={t('bulk.paused')} />
      )}
      {unchanged > 0 && <AppText muted>{t('bulk.unchanged', { count: unchanged })}</AppText>}
      {run.more && <AppText muted>{t('bulk.limit', { count: MOST_SELECTED })}</AppText>}
      <CaseLines title={t('bulk.notDone')} lines={notDone.map((step) => lineOf(step, t))} />
    </ScreenFrame>
  );
}

export function progressText({ steps }: BulkRun, t: TFunction): string {
  return t('bulk.progress', {
    done: steps.filter(({ state }) => state === 'done').length,
    total: steps.length,
  });
}

function RunButtons({ run: { steps, type } }: { run: BulkRun }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const activity = useBulkRun((state) => state.activity);
  const refused = steps.filter(({ state }) => state === 'refused');

  function leave(): void {
    navigation.goBack();
    dismissRun();
  }

  function reviewRefused(): void {
    setSelectionToReview({ cases: refused.map(({ id }) => ({ id, shown: null })), more: false });
    navigation.navigate('BulkAction', { action: type });
    dismissRun();
  }

  if (activity !== 'idle') {
    const stop = { label: t('bulk.stop'), busy: activity === 'stopping', onPress: stopRun };
    return <ButtonPair primary={{ ...stop, mode: 'outlined' }} />;
  }
  return steps.some((step) => 'action' in step) ? (
    <ButtonPair
      secondary={{ label: t('bulk.leaveRest'), onPress: leave }}
      primary={{ label: t('bulk.continue'), disabled: offline, onPress: () => void continueRun() }}
    />
  ) : (
    <ButtonPair
      secondary={refused.length > 0 ? { label: t('bulk.review'), onPress: reviewRefused } : undefined}
      primary={{ label: t('common.done'), onPress: leave }}
    />
  );
}

function lineOf(step: RunStep, t: TFunction): CaseLine {
  if (step.state === 'refused') return { ...step, note: { tone: 'red', text: step.reason } };
  const text = t(step.state === 'unanswered' ? 'bulk.unanswered' : 'bulk.notSent');
  return { ...step, note: { tone: 'amber', text } };
}
