import * as v from 'valibot';
import { decodeValue } from '../music-assistant/decoding';
import { ConnectionClosedError } from '../music-assistant/errors';
import { isRedirect, type HttpRequest, type HttpResponse } from '../platform/http';
import type { PlatformServices } from '../platform/platform-services';
import { HubError } from './errors';

export type HubNetwork = Pick<PlatformServices, 'openSocket' | 'sendHttpRequest'>;

/** Rejects with `ConnectionClosedError` when no response arrives, as a socket command does. */
export async function sendRequest(network: HubNetwork, request: HttpRequest) {
  const response = await network.sendHttpRequest(request).catch((error: unknown) => {
    throw new ConnectionClosedError((error as Error).message);
  });
  if (isRedirect(response)) throw new HubError('redirected');
  return response;
}

export function decodeBody<Output>(
  schema: v.GenericSchema<unknown, Output>,
  response: HttpResponse,
): Output {
  return decodeValue(schema, decodeValue(jsonSchema, response.body));
}

export const jsonSchema = v.pipe(v.unknown(), v.string(), v.parseJson());
