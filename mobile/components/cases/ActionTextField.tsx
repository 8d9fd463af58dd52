import { MAX_TEXT_LENGTH, STATUS_TABLE, type ActionType } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { TextField } from '@/components/common/TextField';
import { space } from '@/lib/theme';

interface Props {
  type: ActionType;
  byStaff: boolean;
  value: string;
  /** The text is cleared once it has been sent, so nothing may be added meanwhile. */
  sending: boolean;
  error?: string;
  onChange: (text: string) => void;
}

export function ActionTextField({ type, byStaff, value, sending, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const closes = type === 'resolve' || type === 'reject';
  const audience = t(byStaff ? 'handling.text.seenByReporter' : 'handling.text.seenByStaff');
  return (
    <>
      <TextField
        multiline
        autoFocus={type === 'comment'}
        label={t(`handling.text.${closes || type === 'comment' ? type : 'reason'}`)}
        hint={
          closes ? `${t('handling.text.least', { min: STATUS_TABLE[type].minText })} ${audience}` : audience
        }
        limit={MAX_TEXT_LENGTH}
        value={value}
        readOnly={sending}
        error={error}
        onChange={onChange}
      />
      {closes && (
        <Field label={t('handling.text.startFrom')}>
          <View style={styles.phrases}>
            {Object.values<string>(t(`handling.common.${type}`, { returnObjects: true })).map((phrase) => (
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
  phrases: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  phrase: { maxWidth: '100%', minHeight: 44 },
});
