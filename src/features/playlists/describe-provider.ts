import type { Provider } from '../../music-assistant/providers';

/** "Streamly · Family", or only the service's name when the account has no label. */
export function describeProvider({ serviceName, accountLabel }: Provider): string {
  return accountLabel === null ? serviceName : `${serviceName} · ${accountLabel}`;
}
