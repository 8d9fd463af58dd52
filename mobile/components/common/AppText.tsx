import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { makeStyles, useToneStyles, type Tone } from '@/lib/theme';

interface Props extends TextProps<never> {
  tone?: Tone;
  muted?: boolean;
  bold?: boolean;
  centred?: boolean;
}

/** What is large already grows less, as on Android, so that its words stay whole. */
const MOST_GROWTH: Record<string, number> = { headlineMedium: 1.2, headlineSmall: 1.4, titleLarge: 1.6 };

export function AppText({
  tone,
  muted,
  bold,
  centred,
  variant = 'bodyMedium',
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { foreground } = useToneStyles(tone ?? 'neutral');
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...rest}
      variant={variant}
      style={[
        styles.text,
        muted && styles.muted,
        tone && foreground,
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  muted: { color: colors.muted },
  bold: { fontWeight: '600' },
  centred: { textAlign: 'center' },
}));
