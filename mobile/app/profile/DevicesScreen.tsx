import { DEVICES, type SessionRow } from '@vehicle-cases/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ConfirmedButton } from '@/components/common/ConfirmedButton';
import { Fact } from '@/components/common/Fact';
import { Pill, PillRow } from '@/components/common/Pill';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/format';
import { useOffline } from '@/store/api/connection';
import { errorText } from '@/store/api/errors';
import { showSnackbar } from '@/store/common/snackbar';
import { useMembership } from '@/store/session';
import { endOtherSession, useOwnSessions } from '@/store/session/devices';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnSessions();
  return (
    <ScreenFrame title={t('access.devices.title')} subtitle={t('access.devices.about')}>
      <Loaded query={query}>
        {(sessions) => (
          <>
            {sessions.map((session) => (
              <SessionCard key={session.id} session={session} />
            ))}
            {sessions.length === 1 && (
              <AppText muted centred>
                {t('access.devices.onlyHere')}
              </AppText>
            )}
          </>
        )}
      </Loaded>
    </ScreenFrame>
  );
}

function SessionCard({ session }: { session: SessionRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const { org_name } = useMembership();
  const device = t(`access.device.${DEVICES.includes(session.device) ? session.device : 'unknown'}`);
  const lastUsed = format.dateTime(session.last_used_at);

  async function end(): Promise<void> {
    await endOtherSession(session.id);
    showSnackbar(t('access.devices.ended', { device }));
  }

  return (
    <Card testID="session-card">
      <AppText variant="titleMedium" bold>
        {device}
      </AppText>
      {session.current && (
        <PillRow>
          <Pill tone="green" icon="check" label={t('access.devices.current')} />
        </PillRow>
      )}
      {session.org_name !== null && session.org_name !== org_name && (
        <Fact label={t('session.profile.organisation')}>{session.org_name}</Fact>
      )}
      <Fact label={t('access.devices.since')}>{format.dateTime(session.signed_in_at)}</Fact>
      {!session.current && (
        <>
          <Fact label={t('access.lastUsed')}>{lastUsed}</Fact>
          <ConfirmedButton
            icon="logout"
            label={t('session.signOut.action')}
            spokenLabel={t('access.devices.endSpoken', { device, time: lastUsed })}
            disabled={offline}
            question={{
              title: t('access.devices.question'),
              message: t('access.devices.consequence', { device }),
            }}
            action={end}
            failureText={errorText}
          />
        </>
      )}
    </Card>
  );
}
