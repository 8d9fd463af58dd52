import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useTranslation } from '@/lib/i18n';
import { LARGEST_PINNED_TEXT, radius, space } from '@/lib/theme';
import type { IconName } from '@/lib/theme/marks';

interface Props {
  onBack?: () => void;
  forwardLabel: string;
  onForward: () => void;
  assigning: boolean;
  onAssigning: (assigning: boolean) => void;
  disabled: boolean;
}

/** Back, forward, and whether each case gets an assignee too. */
export function TriageBar(props: Props): ReactElement {
  const { onBack, forwardLabel, onForward, assigning, onAssigning, disabled } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <Touchable disabled={disabled || !onBack} onPress={() => onBack?.()} style={styles.control}>
        <Label icon="chevron-left" text={t('triage.previous')} />
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={assigning}
        disabled={disabled}
        onPress={() => onAssigning(!assigning)}
        style={styles.control}
      >
        <Label icon={assigning ? 'checkbox-marked' : 'checkbox-blank-outline'} text={t('triage.assignToo')} />
      </Touchable>
      <Touchable disabled={disabled} onPress={onForward} style={[styles.control, styles.iconLast]}>
        <Label icon="chevron-right" text={forwardLabel} />
      </Touchable>
    </View>
  );
}

function Label({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <>
      <AppIcon name={icon} tone="blue" />
      <AppText variant="labelLarge" bold tone="blue" maxFontSizeMultiplier={LARGEST_PINNED_TEXT}>
        {text}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
  iconLast: { flexDirection: 'row-reverse' },
});
