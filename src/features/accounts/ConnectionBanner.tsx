import { useSelector } from '@xstate/react';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useConnectionStatus, useSession } from '../../connection/session-context';
import { HubError } from '../../home-assistant/errors';
import { HandshakeError } from '../../music-assistant/errors';
import { useNavigator, type Navigator } from '../../navigation/navigator';
import { RemoteAccessError } from '../../remote-access/errors';
import { t } from '../../text/translate';
import { Banner } from '../../ui/Banner';
import { usePlatform } from '../../ui/platform-context';
import { describeHubError } from '../hub';
import { describeRemoteAccessError } from '../remote-access';
import { useAccounts } from './accounts-context';

function openEditScreen(navigator: Navigator, accountId: string) {
  navigator.openModal({ name: 'editAccount', params: { accountId } });
}

/** Opens the edit screen when it appears, and again on request. */
function SignInBanner() {
  const { id } = useSession();
  const navigator = useNavigator();
  useEffect(() => openEditScreen(navigator, id), [navigator, id]);

  return (
    <Banner
      icon={KeyRound}
      title={t('accounts.banner.needsSignIn')}
      detail={t('accounts.banner.needsSignInDetail')}
      action={{ label: t('accounts.banner.signIn'), onPress: () => openEditScreen(navigator, id) }}
    />
  );
}

function describeOutage(error: unknown): string {
  if (error instanceof HandshakeError) return t(`accounts.errors.${error.failure}`);
  if (error instanceof HubError) return describeHubError(error);
  if (error instanceof RemoteAccessError) return describeRemoteAccessError(error);
  return t('accounts.banner.unreachableDetail');
}

function UnreachableBanner() {
  const { connectionActor } = useSession();
  const { localNetwork } = usePlatform();
  const isAccessDenied = useStore(useAccounts().localNetworkPermission.store) === 'denied';
  const detail = useSelector(connectionActor, ({ context }) => describeOutage(context.lastError));
  const retry = () => connectionActor.send({ type: 'connect' });

  return (
    <Banner
      icon={WifiOff}
      title={t('accounts.banner.unreachable')}
      detail={isAccessDenied ? t('accounts.banner.localNetworkDenied') : detail}
      action={
        isAccessDenied
          ? { label: t('accounts.openSettings'), onPress: localNetwork.openSettings }
          : { label: t('common.retry'), onPress: retry }
      }
    />
  );
}

export function ConnectionBanner() {
  return useConnectionStatus() === 'needsSignIn' ? <SignInBanner /> : <UnreachableBanner />;
}
