import { searchMatcher } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN, makeStyles, space } from '@/lib/theme';
import { EmptyCard } from './EmptyCard';
import { ListRow } from './ListRow';
import type { Option } from './options';
import { Overlay } from './Overlay';
import { PanelHeading } from './PanelHeading';
import { SearchField } from './SearchField';

interface Props {
  title: string;
  searchLabel?: string;
  /** What to say when there is nothing to choose from. */
  emptyTitle?: string;
  options: readonly Option[];
  value: string | null;
  onChoose: (value: string) => void;
  onClose: () => void;
}

export function ChooserList(props: Props): ReactElement {
  const { title, searchLabel, emptyTitle, options, value, onChoose, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const Caveat = options.find((option) => option.Caveat)?.Caveat;
  return (
    <Overlay label={title} onClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.background}>
          <KeyboardAvoidingView behavior="padding" style={styles.column}>
            <PanelHeading title={title} onClose={onClose} />
            <View style={styles.search}>
              <SearchField label={searchLabel ?? t('common.search')} value={search} onChange={setSearch} />
              {Caveat && <Caveat />}
            </View>
            <FlatList
              testID="options"
              data={matching(options, search)}
              keyExtractor={(option) => option.value}
              initialNumToRender={14}
              windowSize={7}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.list}
              ListEmptyComponent={
                options.length === 0 && emptyTitle ? (
                  <EmptyCard icon="check-all" title={emptyTitle} />
                ) : (
                  <EmptyCard icon="magnify" title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
                )
              }
              renderItem={({ item }) => (
                <View style={styles.cell}>
                  <ListRow
                    title={item.label}
                    detail={item.detail}
                    icon={item.icon}
                    trailingIcon={item.value === value ? 'check' : null}
                    onPress={() => onChoose(item.value)}
                  >
                    {item.Warning && <item.Warning id={item.value} />}
                  </ListRow>
                </View>
              )}
            />
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Overlay>
  );
}

/** Matches in the label come before those that need the detail. */
function matching(options: readonly Option[], search: string): readonly Option[] {
  const matches = searchMatcher(search);
  const found = options.filter(({ label, detail = '' }) => matches(`${label} ${detail}`));
  return [...new Set([...found.filter(({ label }) => matches(label)), ...found])];
}

const useStyles = makeStyles((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  column: { ...COLUMN, flex: 1 },
  search: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  cell: { paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
