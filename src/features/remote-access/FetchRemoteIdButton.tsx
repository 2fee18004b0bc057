import { useSelector } from '@xstate/react';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { describeError } from '../../connection/describe-error';
import type { Session } from '../../connection/session';
import type { Client } from '../../music-assistant/client';
import { canReadRemoteId, getRemoteAccessInfo } from '../../music-assistant/remote-access';
import { formatRemoteId } from '../../remote-access/remote-id';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';

interface FetchRemoteIdButtonProps {
  session: Session;
  onFetched: (remoteId: string) => void;
}

/** Shown only while an administrator is connected. */
export function FetchRemoteIdButton({ session, onFetched }: FetchRemoteIdButtonProps) {
  const connection = useSelector(session.connectionActor, ({ context }) => context.connection);
  const [isFetching, setIsFetching] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function fetchRemoteId(client: Client) {
    setIsFetching(true);
    setErrorMessage(undefined);
    void getRemoteAccessInfo(client)
      .then(({ isEnabled, remoteId }) => {
        if (isEnabled) onFetched(formatRemoteId(remoteId));
        else setErrorMessage(t('remoteAccess.errors.turnedOff'));
      })
      .catch((error: unknown) => setErrorMessage(describeError(error)))
      .finally(() => setIsFetching(false));
  }

  if (!connection || !canReadRemoteId(connection.user)) return null;
  return (
    <>
      <Button
        variant="tonal"
        icon={Download}
        label={t('remoteAccess.fetch')}
        isBusy={isFetching}
        onPress={() => fetchRemoteId(connection.client)}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </>
  );
}
