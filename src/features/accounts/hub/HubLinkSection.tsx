import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import type { HubLink } from '../../../home-assistant/hub-link';
import { useNavigator, useNavigationState } from '../../../navigation/navigator';
import { t } from '../../../text/translate';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { IconBadge } from '../../../ui/IconBadge';
import { IconButton } from '../../../ui/IconButton';
import { InlineError } from '../../../ui/InlineError';
import { Row } from '../../../ui/Row';
import { SectionLabel } from '../../../ui/SectionLabel';
import { Skeleton, SkeletonBlock } from '../../../ui/Skeleton';
import { spacing } from '../../../ui/tokens';
import { AlarmRequirements, describeHubError } from '../../hub';
import type { Account } from '../account';
import { useAccounts } from '../accounts-context';
import { formatAddress } from '../address';
import { isIngressAccount } from './hub-connection';
import { useHubCheck } from './use-hub-check';

function HubStatus({ account, link }: { account: Account; link: HubLink }) {
  const { check, repeatCheck } = useHubCheck(account.id, account.serverId);
  return (
    <View style={styles.status}>
      <Row
        title={t('hub.name')}
        subtitle={formatAddress(link.url)}
        leading={<IconBadge icon={House} />}
        accessory={
          <IconButton
            icon={RefreshCw}
            label={t('hub.link.checkAgain')}
            color="textSecondary"
            disabled={check === null}
            onPress={repeatCheck}
          />
        }
      />
      {check === null && (
        <Skeleton style={styles.skeleton}>
          {(['80%', '42%', '66%', '50%'] as const).map((width) => (
            <SkeletonBlock key={width} width={width} height={14} />
          ))}
        </Skeleton>
      )}
      {check && 'error' in check && <InlineError message={describeHubError(check.error)} />}
      {check && 'missingRequirements' in check && <AlarmRequirements {...check} />}
    </View>
  );
}

/** The part of an account's edit screen that links a hub and says what alarms still need. */
export function HubLinkSection({ account }: { account: Account }) {
  const navigator = useNavigator();
  const { hubLinks, toasts } = useAccounts();
  const isLinking = useNavigationState(({ modals }) =>
    modals.some(({ name }) => name === 'linkHub'),
  );
  const link = account.hub;
  const isLinkOptional = !isIngressAccount(account);

  function openLinkScreen() {
    const params = { accountId: account.id, address: link?.url ?? '' };
    navigator.openModal({ name: 'linkHub', params });
  }

  function unlinkHub() {
    hubLinks
      .replaceLink(account.id, null)
      .catch(() => toasts.showToast({ title: t('hub.link.unlinkFailed') }));
  }

  function confirmUnlink() {
    const params = {
      title: t('hub.link.unlinkTitle'),
      message: t('hub.link.unlinkMessage'),
      actionLabel: t('hub.link.unlink'),
      isDestructive: true,
      onConfirm: unlinkHub,
    };
    navigator.openSheet({ name: 'confirm', params });
  }

  // The screen already asks for a sign-in, which is also the hub's.
  if (account.needsSignIn && !isLinkOptional) return null;
  return (
    <>
      <SectionLabel>{t('alarms.title')}</SectionLabel>
      <Card>
        {link ? (
          // The key repeats the check when the sign-in screen closes.
          <HubStatus key={String(isLinking)} account={account} link={link} />
        ) : (
          <Row
            aria-label={t('hub.link.title')}
            title={t('hub.link.title')}
            subtitle={t('hub.link.summary')}
            subtitleLineCount={0}
            leading={<IconBadge icon={AlarmClock} color="accent" />}
            trailing={<Icon icon={ChevronRight} size={20} color="textSecondary" />}
            onPress={openLinkScreen}
            style={styles.invitation}
          />
        )}
        {link && isLinkOptional && (
          <Row title={t('hub.link.signInAgain')} titleColor="accent" onPress={openLinkScreen} />
        )}
        {link && isLinkOptional && (
          <Row title={t('hub.link.unlinkHub')} titleColor="danger" onPress={confirmUnlink} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  invitation: { paddingVertical: spacing.xs },
  status: { paddingTop: spacing.xs, paddingBottom: spacing.lg, gap: spacing.xs },
  skeleton: { gap: spacing.screen - 2, paddingVertical: 3 },
});
