import type { ApiKey } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ConfirmedButton } from '@/components/common/ConfirmedButton';
import { Fact } from '@/components/common/Fact';
import { Pill, PillRow } from '@/components/common/Pill';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { useMarks } from '@/lib/theme/marks';
import { API_KEYS, revokeApiKey } from '@/store/admin/sources';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import type { ScreenProps } from '../navigation/routes';
import { ListScreen } from './ListScreen';

export function ApiKeysScreen({ navigation }: ScreenProps<'ApiKeys'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      topic="apiKeys"
      source={API_KEYS}
      add={{ label: t('admin.apiKeys.add'), onPress: () => navigation.navigate('NewApiKey') }}
      renderRow={(apiKey) => <ApiKeyCard apiKey={apiKey} />}
    />
  );
}

function ApiKeyCard({ apiKey }: { apiKey: ApiKey }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const marks = useMarks();
  const offline = useOffline();
  const { id, name, role, created_at, created_by_name, last_used_at } = apiKey;
  return (
    <Card testID="api-key-card">
      <AppText variant="titleMedium" bold>
        {name}
      </AppText>
      <PillRow>
        <Pill {...marks.role(role)} />
      </PillRow>
      <Fact label={t('admin.apiKeys.created')}>{`${format.date(created_at)} · ${created_by_name}`}</Fact>
      <Fact label={t('access.lastUsed')}>
        {last_used_at ? format.dateTime(last_used_at) : t('access.never')}
      </Fact>
      <ConfirmedButton
        icon="cancel"
        label={t('admin.invites.revoke')}
        spokenLabel={t('admin.apiKeys.revokeSpoken', { name })}
        disabled={offline}
        question={{
          title: t('admin.invites.revokeQuestion', { code: name }),
          message: t('admin.apiKeys.revocation'),
        }}
        action={() => revokeApiKey(id)}
        failureText={errorText}
      />
    </Card>
  );
}
