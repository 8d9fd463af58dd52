import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Overlay } from '../common/Overlay';

/** Pictures are seen on black in both schemes. */
export const FULL_SCREEN_COLORS = { background: '#000000', foreground: '#FFFFFF' };

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  controls: ReactNode;
}

/** The black screen of the camera and the viewer. */
export function FullScreenFrame({ title, onClose, children, controls }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <SafeAreaView style={styles.background}>
          <View style={styles.heading}>
            <AppText role="heading" aria-level={2} variant="titleMedium" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              color={FULL_SCREEN_COLORS.foreground}
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <View style={styles.picture}>{children}</View>
          <View style={styles.controls}>{controls}</View>
        </SafeAreaView>
      </SafeAreaProvider>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: FULL_SCREEN_COLORS.background },
  heading: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1, color: FULL_SCREEN_COLORS.foreground },
  picture: { flex: 1 },
  controls: { flexDirection: 'row', justifyContent: 'space-evenly', padding: space.lg },
});
