import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Fact } from '@/components/common/Fact';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { Section } from '@/components/common/Section';
import { useQuestion } from '@/components/common/use-question';
import { useTranslation } from '@/lib/i18n';
import { GOOGLE_STAYS_SIGNED_IN } from '@/lib/session/sign-in-browser';
import { useMarks } from '@/lib/theme/marks';
import { useDepotName } from '@/store/common/pickers';
import { useDrafts } from '@/store/report/drafts';
import { useMembership } from '@/store/session';
import { signOut } from '@/store/session/account';
import { MailSection } from '../alerts/MailSection';
import { DeleteAccountButton } from '../erasure/DeleteAccountButton';
import { ScreenFrame } from '../frame/ScreenFrame';
import { LanguageChoices } from '../session/LanguageChoices';
import { OrganisationsSection } from './OrganisationsSection';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const marks = useMarks();
  const member = useMembership();
  const depot = useDepotName()(member.depot_id);
  return (
    <ScreenFrame title={t('common.tabs.Profile')}>
      <Section title={t('session.profile.account')}>
        <Card>
          <Fact label={t('session.profile.name')}>{member.display_name}</Fact>
          <Fact label={t('session.profile.email')}>{member.email}</Fact>
          <Fact label={t('session.profile.organisation')}>{member.org_name}</Fact>
          {depot && <Fact label={t('session.profile.depot')}>{depot}</Fact>}
          <Fact label={t('session.profile.role')}>
            <Pill {...marks.role(member.role)} />
          </Fact>
        </Card>
        <ListRow
          icon="devices"
          title={t('access.devices.title')}
          detail={t('access.devices.about')}
          onPress={() => navigation.navigate('Devices')}
        />
      </Section>
      <Section title={t('session.profile.language')}>
        <LanguageChoices />
      </Section>
      <MailSection />
      <OrganisationsSection />
      <SignOutButton />
      <DeleteAccountButton />
    </ScreenFrame>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const count = useDrafts(({ drafts }) => drafts.length);
  const { ask, dialog } = useQuestion();

  async function leave(): Promise<void> {
    const question = {
      title: t('session.signOut.question'),
      message: t('session.signOut.unsent', { count }),
      confirmLabel: t('session.signOut.anyway'),
    };
    if (count === 0 || (await ask(question))) await signOut();
  }

  return (
    <>
      {GOOGLE_STAYS_SIGNED_IN && (
        <AppText variant="bodySmall" muted centred>
          {t('session.signOut.googleStays')}
        </AppText>
      )}
      <Button mode="outlined" icon="logout" label={t('session.signOut.action')} onPress={leave} />
      {dialog}
    </>
  );
}
