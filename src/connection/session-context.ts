import { useSelector } from '@xstate/react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../ui/create-required-context';
import { getConnectionStatus, type ConnectionStatus } from './connection-machine';
import type { PlaybackData } from './playback-state';
import type { Session } from './session';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export function useConnectionStatus(): ConnectionStatus {
  return useSelector(useSession().connectionActor, getConnectionStatus);
}

/** True when the server is known to be out of reach. False while the first attempt is running. */
export function useIsOffline(): boolean {
  const status = useConnectionStatus();
  return status !== 'connected' && status !== 'connecting';
}

/** `select` must return a stable value: wrap one that builds an object or array in `useShallow`. */
export function usePlayback<Selected>(select: (data: PlaybackData) => Selected): Selected {
  return useStore(useSession().playback, select);
}

export function useCanSendCommands(): boolean {
  return usePlayback((data) => data.isLive);
}
