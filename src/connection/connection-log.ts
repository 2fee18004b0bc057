import { CommandError, HandshakeError } from '../music-assistant/errors';
import { RemoteAccessError } from '../remote-access/errors';
import { getConnectionStatus } from './connection-machine';
import { defineSessionService } from './session-service';

const MAXIMUM_ENTRY_COUNT = 30;

/** Omits every message, because the platform's and the server's can contain addresses and names. */
function describeCause(error: unknown): string {
  if (error instanceof HandshakeError || error instanceof RemoteAccessError) return error.failure;
  if (error instanceof CommandError) return `${error.command} error ${error.code}`;
  return error instanceof Error ? error.name : '';
}

/** The latest changes of the connection, for the diagnostics report. It records from its first use. */
export const getConnectionLog = defineSessionService(({ connectionActor }) => {
  const entries: { time: number; text: string }[] = [];

  function appendEntry(snapshot: ReturnType<typeof connectionActor.getSnapshot>) {
    const { connection, lastError } = snapshot.context;
    const cause = describeCause(lastError);
    const status = connection?.route?.title ?? getConnectionStatus(snapshot);
    const text = cause ? `${status} (${cause})` : status;
    if (text === entries.at(-1)?.text) return;
    entries.push({ time: Date.now(), text });
    if (entries.length > MAXIMUM_ENTRY_COUNT) entries.shift();
  }

  appendEntry(connectionActor.getSnapshot());
  connectionActor.subscribe(appendEntry);
  return entries;
});
