import { splitInstanceName, type Provider } from '../../music-assistant/providers';
import { joinDetails } from '../../text/join-details';

type ProviderNames = Pick<Provider, 'serviceName' | 'accountLabel'>;

/** "Streamly · Family", or only the service's name when the account has no label. */
export function describeProvider({ serviceName, accountLabel }: ProviderNames): string {
  return joinDetails([serviceName, accountLabel]);
}

/** Formats "Streamly [Family]" as `describeProvider` does. Any other `name` is returned unchanged. */
export function formatInstanceName(name: string): string {
  return describeProvider(splitInstanceName(name));
}
