import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, type TextProps, type TextStyle, type ViewProps } from 'react-native';

// In a browser each `View` and `Text` has some ten hooks for touches and measuring, and a paint layer of its own.
// These two have neither, so they take no other props, hold nothing absolute, and a text is not put inside another.

/** On the web, `StyleSheet` is also the function that turns styles into an element's class and inline style. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | undefined];

export function PlainView({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [className, inline] = resolve([styles.view, style]);
  return (
    <div className={className} style={inline}>
      {children}
    </div>
  );
}

export function PlainText(props: Pick<TextProps, 'style' | 'children' | 'numberOfLines'>): ReactElement {
  const { style, children, numberOfLines: lines = 0 } = props;
  const cut = lines > 1 ? [styles.someLines, { WebkitLineClamp: lines }] : lines === 1 && styles.oneLine;
  const [className, inline] = resolve([styles.text, cut, style]);
  return (
    <div dir="auto" className={className} style={inline}>
      {children}
    </div>
  );
}

const styles = StyleSheet.create({
  view: {
    display: 'flex',
    alignContent: 'flex-start',
    flexDirection: 'column',
    flexShrink: 0,
    minWidth: 0,
    boxSizing: 'border-box',
  },
  text: { whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
  oneLine: {
    maxWidth: '100%',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    wordWrap: 'normal',
  },
  someLines: {
    display: '-webkit-box',
    maxWidth: '100%',
    overflow: 'clip',
    textOverflow: 'ellipsis',
    WebkitBoxOrient: 'vertical',
  },
} as unknown as Record<'view' | 'text' | 'oneLine' | 'someLines', TextStyle>);
