import { createContext, memo, use, type ReactElement } from 'react';
import { View, type CellRendererProps, type ViewStyle } from 'react-native';
import { LIST_ROW } from '@/lib/device/list-keys';
import { useCellLayout } from '@/lib/layout/cell-layout';

interface RowDrawing {
  renderRow(row: unknown): ReactElement | null;
  style?: ViewStyle;
}

/** How the cells of the list below draw their rows. */
export const RowDrawingContext = createContext<RowDrawing>({ renderRow: () => null });

function Cell({ item, onLayout, onFocusCapture }: CellRendererProps<unknown>): ReactElement {
  const { renderRow, style } = use(RowDrawingContext);
  return (
    <View {...LIST_ROW} {...useCellLayout(onLayout)} {...{ onFocusCapture }} style={style}>
      {renderRow(item)}
    </View>
  );
}

/** In place of a list's own cell, which in a browser is drawn again for every row at each step of a scroll. */
export const ListCell = memo(Cell, (before, after) => before.item === after.item);
