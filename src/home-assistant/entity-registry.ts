import * as v from 'valibot';
import { decodeList, optionalString } from '../music-assistant/decoding';
import type { HubClient } from './hub-client';

const entitySchema = v.pipe(
  v.object({
    entity_id: v.pipe(v.string(), v.regex(/^\w+\.\w+$/)),
    platform: v.picklist(['automation', 'music_assistant']),
    unique_id: v.string(),
    disabled_by: optionalString,
  }),
  v.check((wire) => wire.disabled_by === null),
);

/** Returns the ids of the enabled entities, by automation id and by Music Assistant player id. */
export async function getEntityIds(client: HubClient) {
  const entities = decodeList(
    entitySchema,
    await client.sendCommand('config/entity_registry/list'),
  );
  const selectDomain = (domain: string): Record<string, string> =>
    Object.fromEntries(
      entities
        .filter((entity) => entity.entity_id.startsWith(`${domain}.`))
        .map((entity) => [entity.unique_id, entity.entity_id]),
    );
  return { automations: selectDomain('automation'), players: selectDomain('media_player') };
}
