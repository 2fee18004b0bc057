import { useSelector } from '@xstate/react';
import type { Client } from '../music-assistant/client';
import { useSession } from './session-context';

/** The client of the current connection, or undefined while there is none. */
export function useClient(): Client | undefined {
  return useSelector(useSession().connectionActor, ({ context }) => context.connection?.client);
}
