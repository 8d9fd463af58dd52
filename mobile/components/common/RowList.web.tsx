import { startTransition, useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { ScrollView, VirtualizedList, type FlatListProps, type ScrollViewProps } from 'react-native';
import { observeLayout } from '@/lib/layout/cell-layout.web';

// By default ten rows come every 50 ms, and a browser stands still while it lays them out.
const SMALL_BATCHES = { maxToRenderPerBatch: 4, updateCellsBatchingPeriod: 8, scrollEventThrottle: 16 };

/** A `FlatList` of one column, which lets a browser paint and answer taps while it draws more rows. */
export function RowList<Row>(props: FlatListProps<Row>): ReactElement {
  return (
    <InterruptibleList
      {...SMALL_BATCHES}
      {...props}
      getItem={rowAt}
      getItemCount={rowCount}
      renderScrollComponent={renderScroller}
    />
  );
}

/** A list's only state is which rows it draws. As a transition, React draws them a few milliseconds at a time. */
class InterruptibleList<Row> extends VirtualizedList<Row> {
  override setState(...update: Parameters<VirtualizedList<Row>['setState']>): void {
    startTransition(() => super.setState(...update));
  }
}

function rowAt<Row>(rows: Row[], index: number): Row {
  return rows[index]!;
}

function rowCount(rows: unknown[] | undefined): number {
  return rows?.length ?? 0;
}

function renderScroller(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <Scroller {...props} />;
}

/** Spares each step of a scroll the web's own `onLayout` for the content, and a search for sticky rows. */
function Scroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { ref, onContentSizeChange, ...rest } = props;
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scroller.current!, []);
  useEffect(
    () =>
      observeLayout(scroller.current!.getInnerViewNode() as HTMLElement, ({ width, height }) =>
        onContentSizeChange?.(width, height),
      ),
    [onContentSizeChange],
  );
  return <ScrollView {...rest} ref={scroller} stickyHeaderIndices={undefined} />;
}
