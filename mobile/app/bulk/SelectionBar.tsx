import { useMutation } from '@tanstack/react-query';
import type { CaseFilters } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { assigneeOptions } from '@/components/cases/AssigneePicker';
import { AppText } from '@/components/common/AppText';
import { Button, type ButtonProps } from '@/components/common/Button';
import { ButtonPair } from '@/components/common/ButtonPair';
import { ChooserList } from '@/components/common/ChooserList';
import { LiveRegion } from '@/components/common/LiveRegion';
import { Notice } from '@/components/common/Notice';
import { MOST_SELECTED, type BulkChoice } from '@/lib/bulk/plan';
import { HAS_KEYS } from '@/lib/device/keys';
import { useTranslation } from '@/lib/i18n';
import { LARGEST_PINNED_TEXT } from '@/lib/theme';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { NOTHING_SELECTED, selectMatching, type Selection } from '@/store/bulk/selection';
import { refreshPicker, useAssignees, useDepotName } from '@/store/common/pickers';
import { useCan, useMembership } from '@/store/session';
import { useShortcuts } from '../frame/use-shortcuts';
import { useMoveCasesOf, useOpenReview } from './use-review';

interface Props {
  filters: CaseFilters;
  selection: Selection;
  onChange: (selection: Selection | null) => void;
}

/** Stands below a list while its cases are being selected. */
export function SelectionBar({ filters, selection, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const reassigns = useCan('reassign');
  const openReview = useOpenReview();
  const all = useMutation({ mutationFn: () => selectMatching(filters) });
  const count = selection.cases.length;
  const selectAll = (): void => all.mutate(undefined, { onSuccess: onChange });
  const actionButton = (type: BulkChoice['type']): ButtonProps => ({
    label: t(`bulk.action.${type}`),
    disabled: offline || count === 0,
    onPress: () => count > 0 && openReview(type, selection),
  });
  const rate = actionButton('set_severity');
  const assign = actionButton('assign');
  useShortcuts({ escape: () => onChange(null), '*': selectAll, r: rate.onPress, a: assign.onPress });

  const limit = selection.more ? t('bulk.limit', { count: MOST_SELECTED }) : null;
  return (
    <>
      <Notice message={all.error && errorText(all.error)} />
      <Notice tone="blue" message={all.data?.cases.length === 0 ? t('bulk.nothingOpen') : limit} />
      <View style={styles.row}>
        <LiveRegion role="status">
          <AppText bold maxFontSizeMultiplier={LARGEST_PINNED_TEXT}>
            {t('bulk.selected', { count })}
          </AppText>
        </LiveRegion>
        {all.isSuccess && count > 0 ? (
          <Button mode="text" label={t('bulk.selectNone')} onPress={() => onChange(NOTHING_SELECTED)} />
        ) : (
          <Button
            mode="text"
            label={t('bulk.selectAll')}
            busy={all.isPending}
            disabled={offline}
            onPress={selectAll}
          />
        )}
      </View>
      {HAS_KEYS && count === 0 && (
        <AppText variant="bodySmall" muted>
          {t('bulk.keys')}
        </AppText>
      )}
      {count === 0 && reassigns ? <MoveOnePersonsCases /> : <ButtonPair secondary={rate} primary={assign} />}
    </>
  );
}

function MoveOnePersonsCases(): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const [choosing, setChoosing] = useState(false);
  const move = useMoveCasesOf();
  const staff = useAssignees().data?.filter(({ open_cases }) => open_cases) ?? [];
  const options = assigneeOptions({ staff, depotName: useDepotName(), ownId: useMembership().id }, t);

  function ask(): void {
    void refreshPicker('staff');
    setChoosing(true);
  }

  function choose(memberId: string): void {
    setChoosing(false);
    move.mutate(memberId);
  }

  return (
    <>
      <Notice message={move.error && errorText(move.error)} />
      <Button
        mode="outlined"
        label={t('bulk.ofOnePerson')}
        busy={move.isPending}
        disabled={offline}
        onPress={ask}
      />
      {choosing && (
        <ChooserList
          title={t('bulk.whose')}
          emptyTitle={t('bulk.nobodyHasCases')}
          options={options}
          value={null}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
