import type { Invite } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Fact } from '@/components/common/Fact';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { space } from '@/lib/theme';
import { useMarks } from '@/lib/theme/marks';

const MAIL_TONES = { waiting: 'blue', sent: 'green', failed: 'amber' } as const;

export function InviteCard({
  invite,
  depotName,
}: {
  invite: Invite;
  depotName: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const marks = useMarks();
  return (
    <>
      <Card tone="blue" style={styles.codeCard}>
        <AppText variant="labelLarge" bold tone="blue">
          {t('admin.invites.code')}
        </AppText>
        <AppText
          selectable
          testID="invite-code"
          variant="displayMedium"
          bold
          maxFontSizeMultiplier={1}
          style={styles.code}
        >
          {invite.code}
        </AppText>
        <AppText centred>{t('admin.invites.howTo')}</AppText>
      </Card>
      {invite.mail && (
        <Notice tone={MAIL_TONES[invite.mail]} message={t(`access.invite.mail.${invite.mail}`)} />
      )}
      <Card>
        {invite.email && <Fact label={t('access.invite.onlyFor')}>{invite.email}</Fact>}
        <Fact label={t('admin.field.role')}>
          <Pill {...marks.role(invite.role)} />
        </Fact>
        <Fact label={t('admin.field.depot_id')}>{depotName ?? t('admin.noDepot')}</Fact>
        <Fact label={t('admin.invites.usesLeftLabel')}>{format.number(invite.uses_left)}</Fact>
        <Fact label={t('admin.field.expires_at')}>{format.dateTime(invite.expires_at)}</Fact>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: 'center', paddingVertical: space.xl },
  code: { letterSpacing: 4 },
});
