import { getProviders } from '../music-assistant/providers';
import { useCatalogQuery } from './use-catalog-query';

/** The server's providers, each with its service name, account label and features. */
export function useProviders(options?: { enabled: boolean }) {
  return useCatalogQuery(['providers'], getProviders, options);
}
