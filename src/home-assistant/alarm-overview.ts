import * as v from 'valibot';
import { decodeList, decodeValue } from '../music-assistant/decoding';
import type { Alarm } from './alarm';
import { listAlarms } from './alarm-store';
import { getEntityIds } from './entity-registry';
import { getHubUser, type HubClient } from './hub-client';

/** Time triggers accept `weekday` since 2025.8. */
const MINIMUM_VERSION = { year: 2025, month: 8 };

/** What alarms need from the hub, in the order in which to set it up. */
export const ALARM_REQUIREMENTS = ['version', 'administrator', 'integration'] as const;

export type AlarmRequirement = (typeof ALARM_REQUIREMENTS)[number];

export interface AlarmOverview {
  missingRequirements: AlarmRequirement[];
  timeZone: string;
  /** By player id. Only the players that the server exposes to the hub have an entity. */
  playerEntityIds: Record<string, string>;
  alarms: Alarm[];
}

function isSupportedVersion(version: string): boolean {
  const [year = 0, month = 0] = version.split('.').map(Number);
  return year * 12 + month >= MINIMUM_VERSION.year * 12 + MINIMUM_VERSION.month;
}

async function getTimeZone(client: HubClient): Promise<string> {
  const config = await client.sendCommand('get_config');
  return decodeValue(v.object({ time_zone: v.string() }), config).time_zone;
}

/** An entry that is retrying counts: the hub's link to the server drops on each server restart. */
async function hasIntegration(client: HubClient): Promise<boolean> {
  const entries = await client.sendCommand('config_entries/get', { domain: 'music_assistant' });
  const states = v.picklist(['loaded', 'setup_retry', 'setup_in_progress']);
  return decodeList(v.object({ state: states }), entries).length > 0;
}

/** Lists the alarms of the server `serverId`, unless a requirement is missing. */
export async function getAlarmOverview(
  client: HubClient,
  serverId: string,
): Promise<AlarmOverview> {
  const [user, integration, timeZone, entityIds] = await Promise.all([
    getHubUser(client),
    hasIntegration(client),
    getTimeZone(client),
    getEntityIds(client),
  ]);
  const isMet = {
    version: isSupportedVersion(client.version),
    administrator: user.isAdministrator,
    integration,
  };
  const missingRequirements = ALARM_REQUIREMENTS.filter((requirement) => !isMet[requirement]);
  const alarms =
    missingRequirements.length === 0
      ? await listAlarms(client, serverId, entityIds.automations)
      : [];
  return { missingRequirements, timeZone, playerEntityIds: entityIds.players, alarms };
}
