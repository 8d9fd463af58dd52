import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, space, useToneStyles, type Tone } from '@/lib/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  tone?: Tone;
  /** Makes the whole card a button, which must then hold no other. */
  onPress?: () => void;
  /** Makes it a checkbox instead of a button. */
  checked?: boolean;
  /** Whether what it opens is open beside it. */
  current?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card(props: Props): ReactElement {
  const { children, tone, onPress, checked, current, disabled, spokenLabel, testID, style } = props;
  const styles = useStyles();
  const { tint } = useToneStyles(tone ?? 'neutral');
  const shared = { children, testID, style: [styles.card, tone && tint, style] };
  return onPress ? (
    <Touchable
      {...shared}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-current={current}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
    />
  ) : (
    <View {...shared} />
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.card, backgroundColor: colors.card },
}));
