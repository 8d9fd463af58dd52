import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  type FlatList,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type FlatListProps,
  type ViewStyle,
} from 'react-native';
import type { Paged } from '@/lib/common/paged';
import { useTranslation } from '@/lib/i18n';
import { COLUMN, space } from '@/lib/theme';
import { AddButton, type AddButtonProps } from './AddButton';
import { EmptyCard, type EmptyCardProps } from './EmptyCard';
import { ErrorCard } from './ErrorCard';
import { ListCell, RowDrawingContext } from './ListCell';
import { Notice } from './Notice';
import { RowList } from './RowList';
import { Skeleton } from './Skeleton';

// About what a case takes. Where rows are lower, the next batches fill the screen.
const ROW_HEIGHT = 128;
const DENSE_ROW_HEIGHT = 72;
/** The least that a screen's header, and its search field or buttons, take from the list. */
const FRAME_HEIGHT = 130;
/** Left after the last row, so that the button covers nothing. */
const ADD_BUTTON_ROOM = 88;

type Tuning<Row> = Pick<
  FlatListProps<Row>,
  'onViewableItemsChanged' | 'viewabilityConfig' | 'maintainVisibleContentPosition' | 'onScroll' | 'testID'
>;

interface Props<Row> extends Tuning<Row> {
  ref?: Ref<FlatList<Row>>;
  list: Paged<Row>;
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  empty: EmptyCardProps;
  /** Scrolls with the rows. */
  header?: ReactNode;
  add?: AddButtonProps;
  /** Sets the rows closer together. */
  dense?: boolean;
}

/** A list in all its states. It fills a `ScreenFrame` that has `scroll={false}`. */
export function PagedList<Row>({
  list,
  keyOf,
  renderRow,
  empty,
  header,
  add,
  dense,
  ...tuning
}: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const [pulled, setPulled] = useState(false);
  const { rows, error } = list;
  const height = useWindowDimensions().height - FRAME_HEIGHT;
  const rowsOnScreen = Math.max(1, Math.ceil(height / (dense ? DENSE_ROW_HEIGHT : ROW_HEIGHT)));

  function refresh(): void {
    setPulled(true);
    void list.reload().finally(() => setPulled(false));
  }

  const waiting = error ? <ErrorCard message={error} onRetry={list.reload} /> : <Skeleton />;
  return (
    <View style={styles.fill}>
      <RowDrawingContext value={{ renderRow, style: dense ? styles.denseCell : styles.cell }}>
        <RowList
          {...tuning}
          tabIndex={0}
          data={rows}
          keyExtractor={keyOf}
          renderItem={() => null}
          CellRendererComponent={ListCell}
          ListHeaderComponent={
            header ? <View style={[styles.header, dense && styles.denseHeader]}>{header}</View> : null
          }
          ListEmptyComponent={rows ? <EmptyCard {...empty} /> : waiting}
          ListFooterComponent={list.loadingMore ? <Skeleton rows={1} /> : null}
          onEndReached={list.loadMore}
          onEndReachedThreshold={1.5}
          initialNumToRender={rowsOnScreen}
          windowSize={5}
          refreshing={pulled}
          onRefresh={refresh}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.rows, styles.stacked, add && styles.aboveButton]}
        />
      </RowDrawingContext>
      {rows && error && (
        <View style={[styles.failure, add && styles.aboveButton]}>
          <Notice message={error} action={{ label: t('common.retry'), onPress: list.reload }} />
        </View>
      )}
      {add && <AddButton {...add} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: space.md, paddingBottom: space.md },
  // Not a gap: the list finds no row at an offset inside one, and then mounts hundreds.
  cell: { paddingBottom: space.sm },
  denseHeader: { gap: space.xs, paddingBottom: space.xs },
  denseCell: { paddingBottom: space.xs },
  rows: { ...COLUMN, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  // In a flex column, a browser lays out every row again whenever one is added.
  stacked: Platform.OS === 'web' ? ({ display: 'block' } as unknown as ViewStyle) : {},
  aboveButton: { paddingBottom: ADD_BUTTON_ROOM },
  failure: { ...COLUMN, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
