import * as v from 'valibot';
import type { Client } from '../music-assistant/client';
import { CommandError, isUnanswered } from '../music-assistant/errors';
import { sendMuted, sendTransportCommand } from '../music-assistant/player-commands';
import { createStoredSetting } from '../storage/stored-setting';
import { getTargetQueueId } from './rooms';
import type { Session } from './session';
import { defineSessionService } from './session-service';
import { getMutableSpeakers } from './volume';
import { waitUntil } from './wait-until';

/** After a restart of the server, speakers can reconnect later than the app. */
const SPEAKER_TIMEOUT_MS = 30_000;

/** The ids of the speakers that `runMuted` may have left muted, by queue id. */
const getTemporaryMutes = defineSessionService((session) =>
  createStoredSetting<Record<string, string[]>>(session.storage, 'temporaryMutes', {
    version: 1,
    schema: v.record(v.string(), v.array(v.string())),
    defaultValue: {},
  }),
);

function getMutedIds(session: Session, queueId: string): string[] {
  return getTemporaryMutes(session).getState()[queueId] ?? [];
}

function updateMutedIds(session: Session, queueId: string, update: (ids: string[]) => string[]) {
  const mutes = getTemporaryMutes(session);
  const entries = Object.entries({
    ...mutes.getState(),
    [queueId]: update(getMutedIds(session, queueId)),
  });
  mutes.setValue(Object.fromEntries(entries.filter(([, ids]) => ids.length > 0)));
}

function removeMutedId(session: Session, queueId: string, speakerId: string) {
  updateMutedIds(session, queueId, (ids) => ids.filter((id) => id !== speakerId));
}

/** A speaker that refuses to mute is not unmuted later. Without a reply, it may be muted. */
async function muteSpeaker(session: Session, client: Client, queueId: string, speakerId: string) {
  updateMutedIds(session, queueId, (ids) => [...new Set([...ids, speakerId])]);
  try {
    await sendMuted(client, speakerId, true);
  } catch (error) {
    if (error instanceof CommandError) removeMutedId(session, queueId, speakerId);
  }
}

/** The speaker stays in the record until the server has answered. */
async function unmuteSpeaker(session: Session, client: Client, queueId: string, speakerId: string) {
  try {
    await sendMuted(client, speakerId, false);
    removeMutedId(session, queueId, speakerId);
  } catch (error) {
    if (!isUnanswered(error)) removeMutedId(session, queueId, speakerId);
    throw error;
  }
}

function unmuteSpeakers(session: Session, client: Client, queueId: string) {
  return Promise.all(
    getMutedIds(session, queueId).map((id) => unmuteSpeaker(session, client, queueId, id)),
  );
}

/** Runs `action`, which must leave the queue paused, with the group's speakers muted. */
export async function runMuted(
  session: Session,
  client: Client,
  queueId: string,
  action: () => Promise<void>,
) {
  const speakers = getMutableSpeakers(session.playback.getState(), queueId);
  const audibleSpeakers = speakers.filter(({ isMuted }) => !isMuted);
  await Promise.all(audibleSpeakers.map(({ id }) => muteSpeaker(session, client, queueId, id)));
  try {
    await action();
  } finally {
    await unmuteSpeakers(session, client, queueId);
  }
}

async function completeInterruptedRun(session: Session, client: Client, queueId: string) {
  const { playback } = session;
  const getSpeakers = () =>
    getMutedIds(session, queueId).map((id) => playback.getState().players[id]);
  await waitUntil(
    playback.subscribe,
    () => playback.getState().isLive && getSpeakers().every((speaker) => speaker?.isAvailable),
    SPEAKER_TIMEOUT_MS,
  );
  // The queue may be playing inaudibly. If someone has unmuted a speaker, they are listening to it.
  const speakers = getSpeakers();
  const isInaudible = speakers.length > 0 && speakers.every((speaker) => speaker?.isMuted);
  // A room that has joined a group by now would pause that group.
  if (isInaudible && getTargetQueueId(playback.getState(), queueId) === queueId) {
    await sendTransportCommand(client, queueId, 'pause').catch((error: unknown) => {
      if (isUnanswered(error)) throw error;
    });
  }
  await unmuteSpeakers(session, client, queueId);
}

/** At each connection, pauses and unmutes what a disconnect or the app's exit left in `runMuted`. */
export function revertTemporaryMutes(session: Session) {
  session.onConnection(({ client }) => {
    for (const queueId of Object.keys(getTemporaryMutes(session).getState())) {
      // Without a reply the record stays, and the next connection tries again.
      completeInterruptedRun(session, client, queueId).catch(() => undefined);
    }
  });
}
