import type { Session } from '../../connection/session';

/** Calls `listener` when the connection or the playback data changes. */
export function subscribeToSession(session: Session, listener: () => void): () => void {
  const unsubscribeFromPlayback = session.playback.subscribe(listener);
  const subscription = session.connectionActor.subscribe(listener);
  return () => {
    unsubscribeFromPlayback();
    subscription.unsubscribe();
  };
}
