import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnounced } from '@/lib/announce';
import { makeStyles, radius, space } from '@/lib/theme';
import { AppText } from './AppText';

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
  const styles = useStyles();
  useAnnounced(error);
  return (
    <View style={styles.field}>
      <AppText variant="labelLarge" muted bold>
        {label}
      </AppText>
      {children}
      {Boolean(error || hint || count) && (
        <View style={styles.beneath}>
          {error ? (
            <AppText role="alert" aria-live="polite" tone="red">
              {error}
            </AppText>
          ) : (
            <AppText variant="bodySmall" muted>
              {hint}
            </AppText>
          )}
          <AppText variant="bodySmall" muted style={styles.count}>
            {count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  field: { gap: space.xs },
  beneath: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  count: { flexShrink: 0 },
}));

/** The outlined box that every kind of field shares. */
export const useBoxStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.ground,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.tones.red.ink, outlineColor: colors.tones.red.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.md,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
