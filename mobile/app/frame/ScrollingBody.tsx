import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { ProblemsInView, trackProblems } from '@/components/common/problems-in-view';
import { space } from '@/lib/theme';

interface Props {
  scrollRef?: Ref<ScrollView | null>;
  column: ViewStyle;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen's content above its pinned footer. It scrolls by itself to a field that was refused. */
export function ScrollingBody({ scrollRef, column, footer, children }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [problems] = useState(trackProblems);
  useImperativeHandle<ScrollView | null, ScrollView | null>(scrollRef, () => scroll.current);
  return (
    <ProblemsInView value={problems}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grown}
        onLayout={({ nativeEvent: { layout } }) =>
          problems.watch({ scroll: scroll.current, content: content.current, height: layout.height })
        }
      >
        <View ref={content} collapsable={false} style={[column, styles.content]}>
          {children}
        </View>
      </ScrollView>
      {footer}
    </ProblemsInView>
  );
}

const styles = StyleSheet.create({
  // As wide as the screen, so that a mouse wheel works beside the content too.
  grown: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
