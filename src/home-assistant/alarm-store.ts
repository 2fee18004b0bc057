import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { SLOW_COMMAND_TIMEOUT_MS } from '../music-assistant/client';
import { decodeValue } from '../music-assistant/decoding';
import { CommandError, TimeoutError } from '../music-assistant/errors';
import type { HttpResponse } from '../platform/http';
import type { Alarm, AlarmDefinition } from './alarm';
import { decodeAutomation, encodeAutomation } from './alarm-automation';
import { getEntityIds } from './entity-registry';
import { HubError } from './errors';
import type { HubClient } from './hub-client';
import { decodeBody, jsonSchema } from './network';

const ID_PREFIX = 'music_server_remote_alarm_';
const ID_PATTERN = new RegExp(`^${ID_PREFIX}[\\da-f]{8}(-[\\da-f]{4}){3}-[\\da-f]{12}$`);
/** The hub answers a trigger only after the last action, which a fade-in delays by minutes. */
const TRIGGER_TIMEOUT_MS = 3000;

const configSchema = v.looseObject({ id: v.string() });
const messageSchema = v.pipe(jsonSchema, v.object({ message: v.string() }));

export type AutomationConfig = v.InferOutput<typeof configSchema>;

export function createAlarmId(): string {
  return ID_PREFIX + uuid.v4();
}

function assertSuccess(response: HttpResponse) {
  if (response.status === 200) return;
  const body = v.safeParse(messageSchema, response.body);
  throw new CommandError('automation', response.status, body.success ? body.output.message : '');
}

/** Every read and write of a stored automation gets its path here. */
function getConfigPath(id: string): string {
  if (!ID_PATTERN.test(id)) throw new HubError('foreignAutomation');
  return `/api/config/automation/config/${id}`;
}

/** Returns null when nothing is stored under `id`. Throws unless the automation is the app's own. */
async function readStoredConfig(client: HubClient, id: string): Promise<AutomationConfig | null> {
  const response = await client.sendRestRequest('GET', getConfigPath(id));
  if (response.status === 404) return null;
  assertSuccess(response);
  const config = decodeBody(configSchema, response);
  if (!decodeAutomation(config)) throw new HubError('foreignAutomation');
  return config;
}

/** A null `config` deletes the automation. */
async function writeStoredConfig(client: HubClient, id: string, config: object | null) {
  const path = getConfigPath(id);
  assertSuccess(
    await client.sendRestRequest(config ? 'POST' : 'DELETE', path, config ?? undefined),
  );
}

function callAutomationService(
  client: HubClient,
  service: string,
  data: object,
  timeoutMs?: number,
) {
  const fields = { domain: 'automation', service, service_data: data };
  return client.sendCommand('call_service', fields, timeoutMs);
}

/** Returns the configuration that the hub is running for `entityId`, or null when it has none. */
async function getLoadedConfig(client: HubClient, entityId: string) {
  try {
    const result = await client.sendCommand('automation/config', { entity_id: entityId });
    return decodeValue(v.object({ config: v.nullable(configSchema) }), result).config;
  } catch (error) {
    if (error instanceof CommandError) return null;
    throw error;
  }
}

async function getEntityState(client: HubClient, entityId: string): Promise<string | null> {
  const response = await client.sendRestRequest('GET', `/api/states/${entityId}`);
  if (response.status === 404) return null;
  assertSuccess(response);
  return decodeBody(v.object({ state: v.string() }), response).state;
}

/** `automationEntityIds` comes from `getEntityIds`. */
export async function listAlarms(
  client: HubClient,
  serverId: string,
  automationEntityIds: Record<string, string>,
): Promise<Alarm[]> {
  const alarms = await Promise.all(
    Object.entries(automationEntityIds)
      .filter(([id]) => ID_PATTERN.test(id))
      .map(async ([id, entityId]) => {
        const [config, state] = await Promise.all([
          getLoadedConfig(client, entityId),
          getEntityState(client, entityId),
        ]);
        const alarm = decodeAutomation(config);
        if (alarm?.serverId !== serverId) return [];
        return [{ ...alarm, id, entityId, isEnabled: state === 'on' }];
      }),
  );
  return alarms.flat();
}

/** Returns the entity that runs `config`. Throws when the hub has stored it but does not load it. */
async function loadAutomation(client: HubClient, id: string, config: object): Promise<string> {
  // The hub reloads after a write without saying when. This call returns once it has.
  await callAutomationService(client, 'reload', { id }, SLOW_COMMAND_TIMEOUT_MS);
  const entityId = (await getEntityIds(client)).automations[id];
  if (entityId === undefined) throw new HubError('automationNotLoaded');

  const [loadedConfig, state] = await Promise.all([
    getLoadedConfig(client, entityId),
    getEntityState(client, entityId),
  ]);
  const isCurrent =
    JSON.stringify(decodeAutomation(loadedConfig)) === JSON.stringify(decodeAutomation(config));
  if (!isCurrent || (state !== 'on' && state !== 'off')) throw new HubError('automationNotLoaded');
  return entityId;
}

/** Stores `config` and returns its entity id. If the hub does not load it, the write is undone. */
export async function installAutomation(
  client: HubClient,
  id: string,
  config: object,
  isEnabled: boolean,
): Promise<string> {
  const previousConfig = await readStoredConfig(client, id);
  await writeStoredConfig(client, id, config);
  let entityId: string;
  try {
    entityId = await loadAutomation(client, id, config);
  } catch (error) {
    if (error instanceof HubError || error instanceof CommandError)
      await writeStoredConfig(client, id, previousConfig);
    throw error;
  }
  await callAutomationService(client, isEnabled ? 'turn_on' : 'turn_off', { entity_id: entityId });
  return entityId;
}

/** Creates or replaces the alarm, and resolves only once the hub has loaded it. */
export async function saveAlarm(
  client: HubClient,
  id: string,
  definition: AlarmDefinition,
  isEnabled: boolean,
): Promise<Alarm> {
  const entityId = await installAutomation(client, id, encodeAutomation(definition), isEnabled);
  return { ...definition, id, entityId, isEnabled, isEditedOnHub: false };
}

/** Returns the deleted configuration, for `installAutomation`, or null when it was already gone. */
export async function deleteAlarm(client: HubClient, id: string): Promise<AutomationConfig | null> {
  const config = await readStoredConfig(client, id);
  if (config) await writeStoredConfig(client, id, null);
  return config;
}

export async function isAlarmEditedOnHub(client: HubClient, id: string): Promise<boolean> {
  return decodeAutomation(await readStoredConfig(client, id))?.isEditedOnHub ?? false;
}

/** Since `alarm` was listed, the user may have given its entity id to another automation. */
async function assertEntityRunsAlarm(client: HubClient, alarm: Alarm) {
  const config = await getLoadedConfig(client, alarm.entityId);
  if (config?.id !== alarm.id) throw new HubError('automationNotFound');
}

export async function setAlarmEnabled(client: HubClient, alarm: Alarm, isEnabled: boolean) {
  await assertEntityRunsAlarm(client, alarm);
  const service = isEnabled ? 'turn_on' : 'turn_off';
  await callAutomationService(client, service, { entity_id: alarm.entityId });
}

/** Runs the alarm's actions now, also when it is disabled. */
export async function triggerAlarm(client: HubClient, alarm: Alarm) {
  await assertEntityRunsAlarm(client, alarm);
  const data = { entity_id: alarm.entityId };
  await callAutomationService(client, 'trigger', data, TRIGGER_TIMEOUT_MS).catch(
    (error: unknown) => {
      if (!(error instanceof TimeoutError)) throw error;
    },
  );
}
