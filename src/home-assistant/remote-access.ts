import * as v from 'valibot';
import { CommandError } from '../music-assistant/errors';
import type { HubClient } from './hub-client';

const enabledStatusSchema = v.object({
  active_subscription: v.literal(true),
  remote_domain: v.pipe(v.string(), v.regex(/^[a-z\d.-]+$/i)),
  prefs: v.object({ remote_enabled: v.literal(true) }),
});

/** Returns the Home Assistant Cloud URL, or null when the hub has none or its remote access is off. */
export async function getRemoteUrl(client: HubClient): Promise<string | null> {
  try {
    const status = v.safeParse(enabledStatusSchema, await client.sendCommand('cloud/status'));
    return status.success ? `https://${status.output.remote_domain}` : null;
  } catch (error) {
    // A hub without the cloud integration does not know the command.
    if (error instanceof CommandError) return null;
    throw error;
  }
}
