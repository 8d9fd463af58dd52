import type { ImportChange, ImportResult } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { changeText, fieldName } from '@/lib/spreadsheets/change-text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Fact } from '../common/Fact';
import { Section } from '../common/Section';
import { ShowMoreList } from '../statistics/ShowMoreList';

const FIRST_SHOWN = 5;

interface Line {
  row: number;
  title: string;
  text: string;
}

export function ImportColumns({ columns }: Pick<ImportResult, 'columns'>): ReactElement {
  const { t } = useTranslation();
  const ignored = columns.filter(({ field }) => !field).map(({ header }) => header);
  return (
    <Section title={t('spreadsheets.columns')}>
      <Card>
        {columns.map(
          ({ header, field }) =>
            field && (
              <Fact key={field} label={fieldName(field, t)}>
                {header}
              </Fact>
            ),
        )}
        {ignored.length > 0 && <Fact label={t('spreadsheets.ignored')}>{ignored.join(', ')}</Fact>}
      </Card>
    </Section>
  );
}

export function RefusedRows({ problems }: Pick<ImportResult, 'problems'>): ReactElement {
  const { t } = useTranslation();
  const lines = problems.map(({ row, message }) => ({
    row,
    title: t('spreadsheets.row', { row }),
    text: message,
  }));
  return <Lines title={t('spreadsheets.refused')} lines={lines} total={lines.length} />;
}

export function ImportChanges({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const linesOf = (wanted: (change: ImportChange) => boolean): Line[] =>
    result.changes
      .filter(wanted)
      .map((change) => ({ row: change.row, title: change.registration, text: changeText(change, t) }));
  return (
    <>
      <Lines
        title={t('spreadsheets.toChange')}
        lines={linesOf(({ before }) => before !== null)}
        total={result.updated}
      />
      <Lines
        title={t('spreadsheets.toAdd')}
        lines={linesOf(({ before }) => before === null)}
        total={result.created}
      />
    </>
  );
}

function Lines({
  title,
  lines,
  total,
}: {
  title: string;
  lines: Line[];
  total: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  const unlisted = total - lines.length;
  const rest = unlisted > 0 ? [{ row: 0, title: t('spreadsheets.more', { count: unlisted }), text: '' }] : [];
  return (
    <Section title={title}>
      <Card>
        <ShowMoreList items={[...lines, ...rest]} first={FIRST_SHOWN}>
          {(line) => (
            <View key={line.row}>
              <AppText bold>{line.title}</AppText>
              {line.text !== '' && <AppText muted>{line.text}</AppText>}
            </View>
          )}
        </ShowMoreList>
      </Card>
    </Section>
  );
}
