import * as v from 'valibot';
import type { Client } from './client';
import { decodeValue } from './decoding';

/** The `Date` header is truncated to this. */
const HTTP_DATE_RESOLUTION_MS = 1000;

async function readSocketTime(client: Client): Promise<number> {
  return decodeValue(v.number(), await client.sendCommand('time')) * 1000;
}

async function readHttpTime({ endpoint }: Client): Promise<number> {
  const response = await endpoint.sendRequest?.('/info');
  return Date.parse(response?.headers.date ?? '') + HTTP_DATE_RESOLUTION_MS / 2;
}

/** Returns the server's clock minus this device's, or 0 when the server does not report its time. */
export async function measureClockOffsetMs(client: Client): Promise<number> {
  const { canReadServerTime } = client.capabilities;
  const sentAt = Date.now();
  const serverTime = await (canReadServerTime ? readSocketTime(client) : readHttpTime(client));
  const offsetMs = serverTime - (sentAt + Date.now()) / 2;
  if (canReadServerTime) return offsetMs;
  // An offset within the header's resolution is more likely rounding than a difference of clocks.
  return Math.abs(offsetMs) > HTTP_DATE_RESOLUTION_MS ? offsetMs : 0;
}
