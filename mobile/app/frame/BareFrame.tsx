import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN, makeStyles, space } from '@/lib/theme';

/** A frame that needs neither a navigator nor a session, for starting and for failing. */
export function BareFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.background}>
      <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  column: { ...COLUMN, flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
}));
