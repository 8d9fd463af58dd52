import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { PlainView } from './Plain';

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
  return (
    <Card spokenLabel={spokenLabel} disabled={disabled} onPress={onPress} style={styles.row}>
      {icon && <AppIcon plain name={icon} size={24} tone="blue" />}
      <PlainView style={styles.words}>
        <AppText plain variant="titleMedium" bold>
          {title}
        </AppText>
        {detail ? (
          <AppText plain muted>
            {detail}
          </AppText>
        ) : null}
        {children}
      </PlainView>
      {trailingIcon && <AppIcon plain name={trailingIcon} size={24} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
