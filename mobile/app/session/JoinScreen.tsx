import { useMutation } from '@tanstack/react-query';
import { INVITE_CODE_LENGTH, inviteCodeField } from '@vehicle-cases/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { useTranslation } from '@/lib/i18n';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { useSession } from '@/store/session';
import { newJoinAttempt, signOut } from '@/store/session/account';
import { DeleteAccountButton } from '../erasure/DeleteAccountButton';
import { ScreenFrame } from '../frame/ScreenFrame';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const offline = useOffline();
  const me = useSession((session) => session.me);
  const isMember = Boolean(me?.membership);
  const [joinOrganisation] = useState(newJoinAttempt);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const join = useMutation({
    mutationFn: joinOrganisation,
    onError: (error) => setProblem(errorText(error)),
  });

  function type(text: string): void {
    setTyped(text);
    setProblem(null);
  }

  function submit(): void {
    if (join.isPending) return;
    // Failed tries are limited, so a code that cannot be right is not sent.
    const code = inviteCodeField.safeParse(typed).data;
    if (code?.length === INVITE_CODE_LENGTH) join.mutate(code);
    else setProblem(t('session.join.codeLength'));
  }

  const footer = (
    <ButtonPair
      secondary={isMember ? undefined : { label: t('session.signOut.action'), onPress: signOut }}
      primary={{ label: t('session.join.submit'), busy: join.isPending, disabled: offline, onPress: submit }}
    />
  );
  return (
    <ScreenFrame title={t('session.join.title')} footer={footer}>
      {!isMember &&
        me?.deactivated_in.map((name) => (
          <Notice key={name} tone="amber" message={t('session.join.deactivated', { name })} />
        ))}
      <AppText variant="bodyLarge" muted>
        {t('session.join.hint')}
      </AppText>
      <TextField
        label={t('session.join.code')}
        value={typed}
        onChange={type}
        error={problem}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        style={styles.code}
      />
      {me?.email && <AppText bold>{t('session.join.account', { email: me.email })}</AppText>}
      {!isMember && <AppText muted>{t('session.join.returning')}</AppText>}
      {!isMember && <DeleteAccountButton />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 28, fontWeight: '600', letterSpacing: 6, textAlign: 'center' },
});
