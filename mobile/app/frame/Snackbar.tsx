import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { useTranslation } from '@/lib/i18n';
import { COLUMN, space } from '@/lib/theme';
import { useSnackbar } from '@/store/common/snackbar';

/** It takes its room from the foot of the content, so that it covers no control and moves no text. */
export function Snackbar(): ReactElement | null {
  const { t } = useTranslation();
  const { message, isFailure, undo } = useSnackbar();
  if (!useIsFocused() || message === null) return null;
  return (
    <View testID="snackbar" style={styles.snackbar}>
      <Notice
        tone={isFailure ? 'red' : 'blue'}
        icon={isFailure ? 'alert-circle' : 'check-circle'}
        message={message}
        action={undo && { label: t('common.undo'), onPress: undo }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: { ...COLUMN, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
