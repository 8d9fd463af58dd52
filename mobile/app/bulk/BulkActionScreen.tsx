import { useEffect, type ReactElement } from 'react';
import { EmptyCard } from '@/components/common/EmptyCard';
import { useTranslation } from '@/lib/i18n';
import { useBulkRun } from '@/store/bulk/run';
import { useReviewedCases, useSelectionToReview } from '@/store/bulk/selection';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { BulkForm, type BulkFormProps } from './BulkForm';
import { BulkResult } from './BulkResult';

/** A run comes first, until its result has been seen. */
export function BulkActionScreen({ route, navigation }: ScreenProps<'BulkAction'>): ReactElement | null {
  const run = useBulkRun((state) => state.run);
  const { action } = route.params;
  const isKnown = action === 'assign' || action === 'set_severity';

  useEffect(() => {
    if (!isKnown) navigation.replace('Unavailable');
  }, [isKnown, navigation]);

  if (!isKnown) return null;
  return run ? <BulkResult run={run} /> : <Review type={action} onCancel={navigation.goBack} />;
}

function Review(props: Pick<BulkFormProps, 'type' | 'onCancel'>): ReactElement {
  const { t } = useTranslation();
  const { cases, more } = useSelectionToReview();
  const query = useReviewedCases(cases);
  if (query.data?.length) return <BulkForm {...props} cases={query.data} more={more} />;
  return (
    <ScreenFrame title={t(`bulk.action.${props.type}`)} subtitle={t('bulk.cases', { count: cases.length })}>
      <Loaded query={query}>
        {() => (
          <EmptyCard
            icon="checkbox-multiple-blank-outline"
            title={t('bulk.nothingSelected')}
            hint={t('bulk.nothingSelectedHint')}
          />
        )}
      </Loaded>
    </ScreenFrame>
  );
}
