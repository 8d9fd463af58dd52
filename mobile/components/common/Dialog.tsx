import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { makeStyles, radius, space } from '@/lib/theme';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  buttons: ReactNode;
}

export function Dialog({ open, title, onClose, children, buttons }: Props): ReactElement | null {
  const styles = useStyles();
  if (!open) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.backdrop}>
        <Backdrop onPress={onClose} />
        <View style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
            <AppText role="heading" aria-level={2} variant="titleLarge" bold>
              {title}
            </AppText>
            <Divider bold />
            {children}
          </ScrollView>
          {buttons}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  body: { gap: space.md, paddingBottom: space.sm },
}));
