import type { Client } from './client';
import { CommandError } from './errors';

/** Resolves to whether the server answers a cheap command in time. The protocol has no ping. */
export async function probeServer(client: Client, timeoutMs?: number): Promise<boolean> {
  const command = client.capabilities.canReadServerTime ? 'time' : 'info';
  try {
    await client.sendCommand(command, undefined, timeoutMs);
    return true;
  } catch (error) {
    return error instanceof CommandError;
  }
}

/** A server with no users closes the socket without a reason. Only its HTTP API names the cause. */
export async function isSetupRequired(client: Client, signal: AbortSignal): Promise<boolean> {
  const body = JSON.stringify({ message_id: '1', command: 'info' });
  const response = await client.endpoint
    .sendRequest?.('/api', { method: 'POST', body, signal })
    .catch(() => undefined);
  return response?.status === 503 && /setup/i.test(response.body);
}
