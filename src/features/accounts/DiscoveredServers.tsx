import Server from 'lucide-react-native/icons/server';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  decodeAdvertisement,
  SERVICE_TYPE,
  type AdvertisedServer,
} from '../../music-assistant/discovery';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { usePlatform } from '../../ui/platform-context';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { useAccounts } from './accounts-context';
import { ActiveMark } from './ActiveMark';

function useDiscoveredServers(): AdvertisedServer[] {
  const { localNetwork } = usePlatform();
  const { localNetworkPermission } = useAccounts();
  const access = useStore(localNetworkPermission.store);
  const [servers, setServers] = useState<AdvertisedServer[]>([]);

  useEffect(() => void localNetworkPermission.requestAccess(), [localNetworkPermission]);

  // A scan that started before the grant finds nothing, so each change of access restarts it.
  useEffect(() => {
    if (access === 'denied') return;
    return localNetwork.discoverServices(SERVICE_TYPE, (services) =>
      setServers(services.flatMap((service) => decodeAdvertisement(service) ?? [])),
    );
  }, [localNetwork, access]);

  return servers;
}

interface DiscoveredServersProps {
  selectedAddress: string;
  onSelect: (address: string) => void;
}

export function DiscoveredServers({ selectedAddress, onSelect }: DiscoveredServersProps) {
  const servers = useDiscoveredServers();
  if (servers.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('accounts.form.discovered')}</SectionLabel>
      <Card>
        {servers.map(({ name, host, address, version }) => (
          <Row
            key={address}
            role="radio"
            aria-checked={address === selectedAddress}
            leading={<IconBadge icon={Server} />}
            title={name}
            subtitle={version ? t('accounts.form.discoveredDetail', { host, version }) : host}
            trailing={address === selectedAddress && <ActiveMark />}
            onPress={() => onSelect(address)}
          />
        ))}
      </Card>
    </>
  );
}
