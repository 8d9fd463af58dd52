import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '@/lib/theme';
import { AppText } from './AppText';
import type { Option } from './options';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs within a screen. */
export function Tabs<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <AppText variant="titleSmall" bold centred tone={selected ? 'blue' : 'neutral'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1, borderColor: colors.divider },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
}));
