import { useMutation } from '@tanstack/react-query';
import { KEY_ROLES, newApiKeySchema, type CreatedApiKey, type Role } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { shareText } from '@/lib/device/share-text';
import { useTranslation } from '@/lib/i18n';
import { useMarks } from '@/lib/theme/marks';
import { createApiKey } from '@/store/admin/sources';
import { ScreenFrame } from '../frame/ScreenFrame';
import type { ScreenProps } from '../navigation/routes';
import { FormScreen } from './FormScreen';

const INITIAL: { name: string; role: Role } = { name: '', role: 'reporter' };

export function NewApiKeyScreen({ navigation }: ScreenProps<'NewApiKey'>): ReactElement {
  const { t } = useTranslation();
  const marks = useMarks();
  // Only here, so that the token is in no address and no storage.
  const [created, setCreated] = useState<Required<CreatedApiKey> | null>(null);
  if (created) return <NewToken {...created} onDone={() => navigation.popTo('ApiKeys')} />;

  const roles = KEY_ROLES.map((value) => ({
    value,
    ...marks.role(value),
    detail: t(`admin.apiKeys.roleHint.${value}`),
  }));
  return (
    <FormScreen
      title={t('admin.apiKeys.add')}
      saveLabel={t('admin.apiKeys.add')}
      initial={INITIAL}
      schema={newApiKeySchema}
      save={(checked, { attempt }) => createApiKey(checked, attempt)}
      onSaved={setCreated}
    >
      {(form) => (
        <>
          <TextField
            label={t('admin.field.name')}
            hint={t('admin.apiKeys.nameHint')}
            {...form.field('name')}
          />
          <Choices<Role> label={t('admin.field.role')} options={roles} {...form.field('role')} />
        </>
      )}
    </FormScreen>
  );
}

function NewToken({
  name,
  token,
  onDone,
}: {
  name: string;
  token: string;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const sharing = useMutation({ mutationFn: () => shareText(token) });
  const footer = (
    <>
      {sharing.isError && <Notice message={t('admin.apiKeys.shareFailed')} />}
      {sharing.data === 'copied' && <Notice tone="green" message={t('admin.apiKeys.copied')} />}
      <ButtonPair
        secondary={{ label: t('admin.apiKeys.done'), onPress: onDone }}
        primary={{ label: t('admin.apiKeys.copy'), icon: 'content-copy', onPress: () => sharing.mutate() }}
      />
    </>
  );
  return (
    <ScreenFrame title={t('admin.apiKeys.one')} subtitle={name} footer={footer}>
      <Card tone="blue">
        <AppText selectable bold testID="api-key-token">
          {token}
        </AppText>
      </Card>
      <Notice tone="amber" title={t('admin.apiKeys.onceTitle')} message={t('admin.apiKeys.once')} />
    </ScreenFrame>
  );
}
