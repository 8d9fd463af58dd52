import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/lib/marks';
import { space } from '@/lib/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Glyph } from './Glyph';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** A chevron by default, where the row can be pressed. */
  trailingIcon?: IconName | null;
  onPress?: () => void;
  disabled?: boolean;
  spokenLabel?: string;
  /** Beneath the words, such as pills. */
  children?: ReactNode;
}

export function ListRow(props: Props): ReactElement {
  const { title, detail, icon, onPress, disabled, spokenLabel, children } = props;
  const trailingIcon = props.trailingIcon === undefined && onPress ? 'chevron-right' : props.trailingIcon;
  return (
    <Card onPress={onPress} disabled={disabled} spokenLabel={spokenLabel} style={styles.row}>
      {icon && <Glyph name={icon} size={24} tone="blue" />}
      <View style={styles.words}>
        <AppText variant="titleMedium" bold>
          {title}
        </AppText>
        {detail ? <AppText muted>{detail}</AppText> : null}
        {children}
      </View>
      {trailingIcon && <Glyph name={trailingIcon} size={24} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
});
