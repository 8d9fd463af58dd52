import { excerpt } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useTranslation } from '@/lib/i18n';

const FOLDED = { characters: 140, lines: 3 };

/** A long text shows its start until the reader asks for all of it. */
export function FoldedText({ text, folds = true }: { text: string; folds?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded || !folds ? text : excerpt(text, FOLDED.characters, FOLDED.lines);
  return (
    <>
      <AppText variant="bodyLarge" selectable>
        {shown}
      </AppText>
      {shown !== text && (
        <Button
          mode="text"
          label={t('handling.readAll')}
          onPress={() => setUnfolded(true)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-end', marginVertical: -8 } });
