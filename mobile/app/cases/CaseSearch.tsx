import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { useDebounced } from '@/lib/common/use-debounced';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';

interface Props {
  current: string | undefined;
  onSearch: (q: string | undefined) => void;
  onOpenFilters: () => void;
}

export function CaseSearch({ current, onSearch, onOpenFilters }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(current ?? '');
  const settled = useDebounced(text.trim());
  const search = useEffectEvent((q: string | undefined) => {
    if (q !== current) onSearch(q);
  });

  useEffect(() => search(settled || undefined), [settled]);

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          label={t('cases.list.search')}
          hint={t('cases.list.searchHint')}
          value={text}
          onChange={setText}
        />
      </View>
      <IconButton icon="tune-variant" tone="blue" label={t('cases.filter.title')} onPress={onOpenFilters} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.sm },
  field: { flex: 1 },
});
