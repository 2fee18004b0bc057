import { useSelector } from '@xstate/react';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';
import { useConnectionStatus, useSession } from '../../connection/session-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { useAccounts, useAccountState } from '../accounts';
import { LinkRow } from './LinkRow';

function DemoCard() {
  const accounts = useAccounts();
  return (
    <Card>
      <Row
        leading={<IconBadge icon={Server} />}
        title={t('settings.demo')}
        subtitle={t('settings.demoDetail')}
        subtitleLineCount={2}
      />
      <Row
        leading={<IconBadge icon={LogOut} color="accent" />}
        title={t('settings.exitDemo')}
        titleColor="accent"
        onPress={accounts.exitDemo}
      />
    </Card>
  );
}

function AccountCard() {
  const { id: accountId, connectionActor } = useSession();
  const navigator = useNavigator();
  const accounts = useAccountState((state) => state.accounts);
  const status = useConnectionStatus();
  const route = useSelector(connectionActor, ({ context }) => context.connection?.route);

  return (
    <Card>
      <LinkRow
        icon={Server}
        title={accounts.find(({ id }) => id === accountId)?.label ?? ''}
        subtitle={route ? `${route.title} · ${route.address}` : t(`settings.status.${status}`)}
        onPress={() => navigator.openModal({ name: 'editAccount', params: { accountId } })}
      />
      <LinkRow
        icon={Users}
        title={t('accounts.list.title')}
        onPress={() => navigator.pushScreen({ name: 'accounts', params: {} })}
      />
    </Card>
  );
}

export function ServerSection() {
  return (
    <>
      <SectionLabel>{t('settings.server')}</SectionLabel>
      {useSession().isDemo ? <DemoCard /> : <AccountCard />}
    </>
  );
}
