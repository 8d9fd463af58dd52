import type { ReactElement, ReactNode } from 'react';
import { List } from 'react-native-paper';
import { useSinglePress } from '@/lib/common/double-tap';
import { makeStyles, radius, space } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  trailingIcon?: IconName | null;
  onPress: () => void;
  disabled?: boolean;
  spokenLabel?: string;
  /** Beneath the words, such as pills. */
  children?: ReactNode;
}

export function ListRow(props: Props): ReactElement {
  const {
    title,
    detail,
    icon,
    trailingIcon = 'chevron-right',
    onPress,
    disabled,
    spokenLabel,
    children,
  } = props;
  const styles = useStyles();
  const press = useSinglePress(onPress, disabled);
  return (
    <List.Item
      borderless
      role="button"
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={press}
      title={() => (
        <AppText variant="titleMedium" bold>
          {title}
        </AppText>
      )}
      description={() => (
        <>
          {detail ? <AppText muted>{detail}</AppText> : null}
          {children}
        </>
      )}
      left={() => icon && <AppIcon name={icon} size={24} tone="blue" />}
      right={() => trailingIcon && <AppIcon name={trailingIcon} size={24} />}
      style={[styles.card, disabled && styles.disabled]}
      containerStyle={styles.row}
      contentStyle={styles.words}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    paddingLeft: space.md,
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  disabled: { opacity: 0.45 },
  row: { alignItems: 'center', gap: space.md, marginVertical: space.xs },
  words: { flexBasis: 0, gap: 2, paddingLeft: 0 },
}));
