import * as v from 'valibot';
import { decodeValue } from '../music-assistant/decoding';
import { ConnectionClosedError } from '../music-assistant/errors';
import type { HttpRequest, HttpResponse } from '../platform/http';
import type { PlatformServices } from '../platform/platform-services';

export type HubNetwork = Pick<PlatformServices, 'openSocket' | 'sendHttpRequest'>;

/** Rejects with `ConnectionClosedError` when no response arrives, as a socket command does. */
export async function sendRequest(network: HubNetwork, request: HttpRequest) {
  try {
    return await network.sendHttpRequest(request);
  } catch (error) {
    throw new ConnectionClosedError((error as Error).message);
  }
}

export function decodeBody<Output>(
  schema: v.GenericSchema<unknown, Output>,
  response: HttpResponse,
): Output {
  return decodeValue(schema, decodeValue(jsonSchema, response.body));
}

export const jsonSchema = v.pipe(v.unknown(), v.string(), v.parseJson());
