import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import { useSession } from '../../connection/session-context';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { useAccounts, useAccountState } from '../accounts';

export function ServerSection() {
  const accounts = useAccounts();
  const session = useSession();
  const account = useAccountState((state) => state.accounts.find(({ id }) => id === session.id));

  return (
    <>
      <SectionLabel>{t('settings.server')}</SectionLabel>
      <Card>
        <Row
          leading={<IconBadge icon={Server} />}
          title={account?.label ?? t('settings.demo')}
          subtitle={
            account ? `${account.username} · ${account.serverUrl}` : t('settings.demoDetail')
          }
          subtitleLineCount={2}
        />
        {session.isDemo && (
          <Row
            leading={<IconBadge icon={LogOut} color="accent" />}
            title={t('settings.exitDemo')}
            titleColor="accent"
            onPress={accounts.exitDemo}
          />
        )}
      </Card>
    </>
  );
}
