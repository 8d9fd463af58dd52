import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { useAnnounced } from '@/lib/device/announce';
import { LARGEST_TEXT, makeStyles, radius, space } from '@/lib/theme';
import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';
import { useScrollIntoViewWhen } from './problems-in-view';

const HELP = { padding: 'none', maxFontSizeMultiplier: LARGEST_TEXT } as const;

export interface FieldProps {
  label: string;
  error?: string | null;
  /** Shown beneath the field while there is no error. */
  hint?: string;
}

interface Props extends FieldProps {
  count?: string;
  children: ReactNode;
}

/** The label above a control, where it can wrap, and the error or hint beneath it. */
export function Field({ label, error, hint, count, children }: Props): ReactElement {
  const field = useScrollIntoViewWhen(Boolean(error));
  useAnnounced(error);
  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <AppText variant="labelLarge" muted bold>
        {label}
      </AppText>
      {children}
      {Boolean(error || hint || count) && (
        <View style={styles.beneath}>
          {error ? (
            <LiveRegion role="alert" style={styles.errorRegion}>
              <HelperText {...HELP} type="error" style={styles.error}>
                {error}
              </HelperText>
            </LiveRegion>
          ) : (
            <HelperText {...HELP} type="info" style={styles.hint}>
              {hint}
            </HelperText>
          )}
          <HelperText {...HELP} type="info" style={styles.count}>
            {count}
          </HelperText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  beneath: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  errorRegion: { flexShrink: 1 },
  error: { paddingVertical: 0, fontSize: 14 },
  hint: { flexShrink: 1, paddingVertical: 0 },
  count: { flexShrink: 0, paddingVertical: 0 },
});

/** The outlined box of the fields that are not typed in, drawn as Paper draws a text input's. */
export const useBoxStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
  invalid: { borderWidth: 2, borderColor: colors.tones.red.foreground },
}));
