import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { hasPlaceholder, translatedLine } from '@/lib/common/names';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, TYPE_SCALE, useToneStyles, type TextVariant, type Tone } from '@/lib/theme';
import { PlainText } from './Plain';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  muted?: boolean;
  bold?: boolean;
  centred?: boolean;
  /** Cheaper to draw, for a list's rows. Of the text's own props it takes only `style` and `numberOfLines`. */
  plain?: boolean;
}

/** What is large already grows less, as on Android, so that its words stay whole. */
const MOST_GROWTH: Record<string, number> = { headlineMedium: 1.2, headlineSmall: 1.4, titleLarge: 1.6 };

export function AppText({
  tone,
  muted,
  bold,
  centred,
  plain,
  variant = 'bodyMedium',
  style,
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { foreground } = useToneStyles(tone ?? 'neutral');
  const Drawn = plain ? PlainText : Text;
  return (
    <Drawn
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...rest}
      style={[
        styles.text,
        TYPE_SCALE[variant],
        muted && styles.muted,
        tone && foreground,
        bold && styles.bold,
        centred && styles.centred,
        style,
      ]}
    >
      {typeof children === 'string' && hasPlaceholder(children) ? <Translated line={children} /> : children}
    </Drawn>
  );
}

/** Every text on screen passes here, so no screen has to remember that a name or a text may have been erased. */
function Translated({ line }: { line: string }): string {
  return translatedLine(line, useTranslation().t);
}

const useStyles = makeStyles((colors) => ({
  text: {
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    color: colors.text,
    textAlign: 'left',
    writingDirection: 'ltr',
  },
  muted: { color: colors.muted },
  bold: { fontWeight: '600' },
  centred: { textAlign: 'center' },
}));
