import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { compareNames, useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { useDrafts } from '@/store/report/drafts';
import { useMembership, useSession } from '@/store/session';
import { switchOrganisation } from '@/store/session/account';

export function OrganisationsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useMembership();
  const others = useSession((session) => session.me?.memberships)
    ?.filter(({ id }) => id !== current.id)
    .sort((a, b) => compareNames(a.org_name, b.org_name));
  const count = useDrafts(({ drafts }) => drafts.length);
  const switching = useMutation({ mutationFn: switchOrganisation });
  const disabled = useOffline() || switching.isPending;
  return (
    <Section title={t('session.profile.organisations')}>
      <Notice message={switching.error && errorText(switching.error)} />
      {count > 0 && Boolean(others?.length) && (
        <Notice tone="amber" message={t('session.profile.unsent', { count })} />
      )}
      {others?.map(({ id, org_id, org_name, role }) => (
        <ListRow
          key={id}
          icon="swap-horizontal"
          title={t('session.profile.switchTo', { name: org_name })}
          detail={t(`common.role.${role}`)}
          disabled={disabled}
          onPress={() => switching.mutate(org_id)}
        />
      ))}
      <ListRow
        icon="domain-plus"
        title={t('session.profile.joinAnother')}
        disabled={disabled}
        onPress={() => navigation.navigate('Join')}
      />
    </Section>
  );
}
