import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Choices } from '@/components/common/Choices';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { useTranslation } from '@/lib/i18n';
import { useChangeMe } from '@/store/alerts/mail';
import { errorText } from '@/store/api/errors';
import { useMembership, useSession } from '@/store/session';

export function MailSection(): ReactElement {
  const { t } = useTranslation();
  const { email } = useMembership();
  const sendsMail = useSession(({ me }) => me?.sends_mail);
  const isOn = useSession(({ me }) => me?.email_alerts);
  const { mutate, isPending, error, variables } = useChangeMe();
  const title = t('alerts.mail.title');
  if (!sendsMail) {
    return (
      <Section title={title}>
        <AppText muted>{t('alerts.mail.noServer')}</AppText>
      </Section>
    );
  }
  return (
    <Section title={title}>
      <Choices
        hideLabel
        label={title}
        options={(['on', 'off'] as const).map((value) => ({ value, label: t(`alerts.mail.${value}`) }))}
        value={(isPending ? variables.email_alerts : isOn) ? 'on' : 'off'}
        onChange={(value) => mutate({ email_alerts: value === 'on' })}
      />
      <AppText muted>{isOn ? t('alerts.mail.sentTo', { email }) : t('alerts.mail.onlyHere')}</AppText>
      <Notice message={error && variables.email_alerts !== isOn ? errorText(error) : null} />
    </Section>
  );
}
