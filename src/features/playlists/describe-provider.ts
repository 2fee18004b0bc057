import type { Provider } from '../../music-assistant/providers';
import { joinDetails } from '../../text/join-details';

/** "Streamly · Family", or only the service's name when the account has no label. */
export function describeProvider({ serviceName, accountLabel }: Provider): string {
  return joinDetails([serviceName, accountLabel]);
}
