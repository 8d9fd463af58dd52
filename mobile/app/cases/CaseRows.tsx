import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, type ViewToken } from 'react-native';
import { CaseCard } from '@/components/cases/CaseCard';
import type { AddButtonProps } from '@/components/common/AddButton';
import type { EmptyCardProps } from '@/components/common/EmptyCard';
import { PagedList } from '@/components/common/PagedList';
import { keepScrollPosition } from '@/lib/cases/keep-scroll-position';
import { usePane } from '@/lib/layout/panes';
import { LARGEST_PINNED_TEXT } from '@/lib/theme';
import type { CaseList } from '@/store/cases/list';
import { useCan } from '@/store/session';
import type { Selecting } from '../bulk/use-selecting';

// A scrolled list holds still as cases come and go above it. One at its top shows what arrives.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 24 };
const ANY_PART_VISIBLE = { itemVisiblePercentThreshold: 1 };

interface Props {
  list: CaseList;
  empty: EmptyCardProps;
  header?: ReactNode;
  add?: AddButtonProps;
  selecting?: Selecting;
  /** For a list that shares a phone's screen with much else. */
  short?: boolean;
}

export function CaseRows({ list, selecting, short, ...parts }: Props): ReactElement {
  const navigation = useNavigation();
  const { onRowsShown } = list;
  const selected = selecting?.selection && new Set(selecting.selection.cases.map(({ id }) => id));
  const pane = usePane();
  // A dense row leaves out since when its vehicle is stopped, which a driver must see.
  const isStaff = useCan('see_all_cases');
  // In large text, the shared lines of a smaller row would hold only a word or two.
  const hasLargeText = useWindowDimensions().fontScale > LARGEST_PINNED_TEXT;
  const usualSize = pane && isStaff ? 'dense' : short ? 'short' : 'full';
  const size = hasLargeText ? 'full' : usualSize;
  const open = pane?.beside?.replace ?? ((id: string): void => navigation.navigate('CaseDetail', { id }));

  // The list throws if this callback ever changes.
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => {
      const shown = viewableItems.flatMap(({ index }) => index ?? []);
      if (shown.length > 0) onRowsShown({ first: Math.min(...shown), last: Math.max(...shown) });
    },
    [onRowsShown],
  );

  return (
    <PagedList
      {...parts}
      ref={keepScrollPosition}
      testID="case-rows"
      list={list}
      keyOf={({ id }) => id}
      dense={size !== 'full'}
      renderRow={(row) => (
        <CaseCard
          row={row}
          size={size}
          current={row.id === pane?.beside?.caseId || undefined}
          checked={selected?.has(row.id)}
          onPress={selected ? () => selecting.toggle(row) : open}
        />
      )}
      maintainVisibleContentPosition={KEEP_PLACE}
      viewabilityConfig={ANY_PART_VISIBLE}
      onViewableItemsChanged={onViewableItemsChanged}
    />
  );
}
