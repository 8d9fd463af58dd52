import type { CaseFilters } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Touchable } from '@/components/common/Touchable';
import { cleared, toggled } from '@/lib/cases/filters';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { makeStyles, radius, space } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';
import type { FilterOptions } from './FilterFields';

interface Props {
  filters: CaseFilters;
  options: FilterOptions;
  onChange: (filters: CaseFilters) => void;
}

interface Chip {
  name: string;
  /** The change that removes it. */
  without: CaseFilters;
}

export function ActiveFilters({ filters, options, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const chips = useChips(filters, options);
  return (
    <View style={styles.chips}>
      {chips.map(({ name, without }) => (
        <FilterChip
          key={JSON.stringify([Object.keys(without), name])}
          name={name}
          onRemove={() => onChange({ ...filters, ...without })}
        />
      ))}
      {chips.length > 1 && (
        <Button mode="text" label={t('cases.filter.clear')} onPress={() => onChange(cleared(filters))} />
      )}
    </View>
  );
}

function useChips(filters: CaseFilters, options: FilterOptions): Chip[] {
  const { t } = useTranslation();
  const marks = useMarks();
  const format = useFormat();
  const { status = [], severity = [], flag, deadline, date = 'created' } = filters;
  const idChip = (by: keyof FilterOptions): Chip[] => {
    const id = filters[by];
    const name = options[by]?.find(({ value }) => value === id)?.label ?? t(`cases.filter.${by}`);
    return id === undefined ? [] : [{ name, without: { [by]: undefined } }];
  };
  const yesNoChip = (by: 'off_road' | 'duplicate'): Chip[] => {
    const value = filters[by];
    return value === undefined
      ? []
      : [{ name: t(`cases.filter.${by}.${value}`), without: { [by]: undefined } }];
  };
  const dateChip = (end: 'from' | 'to'): Chip[] => {
    const day = filters[end];
    return day
      ? [{ name: `${t(`cases.filter.${date}.${end}`)} ${format.date(day)}`, without: { [end]: undefined } }]
      : [];
  };
  const chips: Record<keyof CaseFilters, Chip[]> = {
    status: status.map((one) => ({
      name: one === 'open' || one === 'closed' ? t(`cases.group.${one}`) : marks.status(one).label,
      without: { status: toggled(status, one) },
    })),
    severity: severity.map((one) => ({
      name: marks.severity(one).label,
      without: { severity: toggled(severity, one) },
    })),
    flag: flag ? [{ name: marks.flag(flag).label, without: { flag: undefined } }] : [],
    off_road: yesNoChip('off_road'),
    duplicate: yesNoChip('duplicate'),
    deadline: deadline
      ? [{ name: t(`cases.filter.deadline.${deadline}`), without: { deadline: undefined } }]
      : [],
    depot: idChip('depot'),
    vehicle: idChip('vehicle'),
    category: idChip('category'),
    assignee: idChip('assignee'),
    from: dateChip('from'),
    to: dateChip('to'),
    // These show in the search field and the screen's subtitle.
    q: [],
    sort: [],
    date: [],
  };
  return Object.values(chips).flat();
}

/** A filter in force. One tap removes it. */
function FilterChip({ name, onRemove }: { name: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('cases.filter.remove', { name })}
      onPress={() => onRemove()}
      style={styles.target}
    >
      <View style={styles.chip}>
        <AppText variant="labelLarge" tone="blue" bold numberOfLines={1}>
          {name}
        </AppText>
        <AppIcon name="close" size={18} tone="blue" />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.tones.blue.tint,
  },
}));

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
