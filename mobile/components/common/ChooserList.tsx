import { searchMatcher } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useTranslation } from '@/lib/i18n';
import { COLUMN, makeStyles, space } from '@/lib/theme';
import { EmptyCard } from './EmptyCard';
import { ListCell, RowDrawingContext } from './ListCell';
import { ListRow } from './ListRow';
import type { Option } from './options';
import { Overlay } from './Overlay';
import { PanelHeading } from './PanelHeading';
import { RowList } from './RowList';
import { SearchField } from './SearchField';

/** About what a phone shows. The next batches fill a higher window. */
const FIRST_ROWS = 10;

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
  const renderRow = (option: Option): ReactElement => (
    <ListRow
      title={option.label}
      detail={option.detail}
      icon={option.icon}
      trailingIcon={option.value === value ? 'check' : null}
      onPress={() => onChoose(option.value)}
    >
      {option.Warning && <option.Warning id={option.value} />}
    </ListRow>
  );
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
            <RowDrawingContext value={{ renderRow, style: styles.cell }}>
              <RowList
                testID="options"
                data={matching(options, search)}
                keyExtractor={(option) => option.value}
                renderItem={() => null}
                CellRendererComponent={ListCell}
                initialNumToRender={FIRST_ROWS}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.list}
                ListEmptyComponent={
                  options.length === 0 && emptyTitle ? (
                    <EmptyCard icon="check-all" title={emptyTitle} />
                  ) : (
                    <EmptyCard
                      icon="magnify"
                      title={t('common.noMatches')}
                      hint={t('common.noMatchesHint')}
                    />
                  )
                }
              />
            </RowDrawingContext>
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Overlay>
  );
}

/** Matches in the label come before those that need the detail. */
function matching(options: readonly Option[], search: string): readonly Option[] {
  if (search === '') return options;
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
