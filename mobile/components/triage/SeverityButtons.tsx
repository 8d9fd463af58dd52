import { SEVERITIES, type FullCase, type Severity } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useTranslation } from '@/lib/i18n';
import { LARGEST_PINNED_TEXT, makeStyles, radius, space, useToneStyles } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';

interface Props {
  item: FullCase;
  disabled: boolean;
  onRate: (severity: Severity) => void;
}

/** One tap rates. The present severity is outlined, or else the suggested one. */
export function SeverityButtons(props: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('rating.label')} style={styles.row}>
      {SEVERITIES.map((severity) => (
        <SeverityButton key={severity} {...props} severity={severity} />
      ))}
    </View>
  );
}

function SeverityButton({ item, disabled, onRate, severity }: Props & { severity: Severity }): ReactElement {
  const styles = useStyles();
  const { tone, icon, label } = useMarks().severity(severity);
  const { tint } = useToneStyles(tone);
  const outlined = severity === (item.severity ?? item.suggested_severity);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onRate(severity)}
      style={[styles.button, tint, outlined && styles.outlined]}
    >
      <AppIcon name={icon} size={22} tone={tone} />
      <AppText variant="labelLarge" bold tone={tone} maxFontSizeMultiplier={LARGEST_PINNED_TEXT}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  outlined: { borderColor: colors.primary },
}));
