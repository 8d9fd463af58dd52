import { MAX_TEXT_LENGTH } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { TextField } from '@/components/common/TextField';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { Audience, type Readers } from './Audience';

interface Props {
  label: string;
  readers: Readers;
  minLength: number;
  phrases: string[];
  autoFocus?: boolean;
  value: string;
  /** The text is cleared once it has been sent, so nothing may be added meanwhile. */
  sending: boolean;
  error?: string;
  onChange: (text: string) => void;
}

export function ActionTextField({ readers, minLength, phrases, sending, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = field;
  return (
    <>
      <View style={styles.text}>
        <Audience readers={readers} />
        <TextField
          {...field}
          multiline
          hint={minLength > 1 ? t('handling.text.least', { min: minLength }) : undefined}
          limit={MAX_TEXT_LENGTH}
          readOnly={sending}
        />
      </View>
      {phrases.length > 0 && (
        <Field label={t('handling.text.startFrom')}>
          <View style={styles.phrases}>
            {phrases.map((phrase) => (
              <Button
                key={phrase}
                mode="tonal"
                label={phrase}
                disabled={sending}
                onPress={() => onChange(withPhrase(value, phrase))}
                style={styles.phrase}
              />
            ))}
          </View>
        </Field>
      )}
    </>
  );
}

/** Adds to what has been typed, and never replaces it. */
function withPhrase(text: string, phrase: string): string {
  return text.includes(phrase) ? text : `${text.trimEnd()} ${phrase}. `.trimStart();
}

const styles = StyleSheet.create({
  text: { gap: space.sm },
  phrases: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  phrase: { maxWidth: '100%', minHeight: 44 },
});
