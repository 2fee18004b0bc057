import * as v from 'valibot';
import type { Client } from './client';
import { decodeValue } from './decoding';

/** Returns the server's clock minus this device's, or 0 when the server cannot report its time. */
export async function measureClockOffsetMs(client: Client): Promise<number> {
  if (!client.capabilities.canReadServerTime) return 0;
  const sentAt = Date.now();
  const serverSeconds = decodeValue(v.number(), await client.sendCommand('time'));
  return serverSeconds * 1000 - (sentAt + Date.now()) / 2;
}
