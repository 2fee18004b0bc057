import { useQuery } from '@tanstack/react-query';
import type { Session } from '../../connection/session';
import { useSession } from '../../connection/session-context';
import { defineSessionService } from '../../connection/session-service';
import type { Alarm } from '../../home-assistant/alarm';
import { getAlarmOverview, type AlarmOverview } from '../../home-assistant/alarm-overview';
import * as alarmStore from '../../home-assistant/alarm-store';
import { getEntityIds } from '../../home-assistant/entity-registry';
import { isHubFailure } from '../../home-assistant/errors';
import { runWithClient } from '../../home-assistant/hub';
import type { HubClient } from '../../home-assistant/hub-client';
import { isUnanswered } from '../../music-assistant/errors';
import { t } from '../../text/translate';
import { ALARMS_QUERY_KEY, describeHubError } from '../hub';
import type { AlarmSettings } from './alarm-form';
import { createRoomSets } from './room-sets';

const OVERVIEW_STALE_TIME_MS = 30_000;
/** The hub can apply a write after its connection has closed, so the list is read at these delays. */
const UNANSWERED_WRITE_RELOAD_DELAYS_MS = [2000, 4000, 6000, 8000, 10_000];

function createAlarmService(session: Session) {
  const { queryClient, toasts, serverId } = session;
  const filter = { queryKey: ALARMS_QUERY_KEY };
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isDisposed = false;
  let reloadTimers: ReturnType<typeof setTimeout>[] = [];
  session.onDispose(() => {
    isDisposed = true;
    reloadTimers.forEach(clearTimeout);
  });

  /** Each operation has its own connection, so this keeps them in the order of the user's presses. */
  function enqueueOperation<Result>(operation: (client: HubClient) => Promise<Result>) {
    const result = lastOperation.then(() => runWithClient(session.hub, operation));
    lastOperation = result.catch(() => undefined);
    return result;
  }

  function scheduleReloads() {
    reloadTimers.forEach(clearTimeout);
    reloadTimers = UNANSWERED_WRITE_RELOAD_DELAYS_MS.map((delayMs) =>
      setTimeout(
        () => void queryClient.invalidateQueries(filter, { cancelRefetch: false }),
        delayMs,
      ),
    );
  }

  async function enqueueWrite<Result>(operation: (client: HubClient) => Promise<Result>) {
    try {
      return await enqueueOperation(operation);
    } catch (error) {
      if (isUnanswered(error) && !isDisposed) scheduleReloads();
      throw error;
    }
  }

  /** A null `alarm` removes the entry. */
  function showAlarm(id: string, alarm: Alarm | null) {
    // A read that is under way predates this change.
    void queryClient.cancelQueries(filter);
    queryClient.setQueryData<AlarmOverview | null>(ALARMS_QUERY_KEY, (overview) => {
      const otherAlarms = overview?.alarms.filter((other) => other.id !== id) ?? [];
      return overview && { ...overview, alarms: alarm ? [...otherAlarms, alarm] : otherAlarms };
    });
  }

  function reportFailure(title: string, error: unknown) {
    if (!isDisposed) toasts.showToast({ title, detail: describeHubError(error) });
    void queryClient.invalidateQueries(filter);
  }

  /** Resolves to null when the account has no hub. */
  async function loadOverview() {
    try {
      return await enqueueOperation((client) => getAlarmOverview(client, serverId));
    } catch (error) {
      if (isHubFailure(error, 'notLinked')) return null;
      throw error;
    }
  }

  async function saveAlarm(id: string, { playerIds, isEnabled, ...settings }: AlarmSettings) {
    const alarm = await enqueueWrite(async (client) => {
      // The user can rename an entity at any time, so its id is read at each save.
      const { players } = await getEntityIds(client);
      const roomSets = createRoomSets(session.playback.getState(), playerIds, players);
      return alarmStore.saveAlarm(client, id, { ...settings, serverId, roomSets }, isEnabled);
    }).catch((error: unknown) => {
      // The hub may have stored the alarm before the connection failed.
      void queryClient.invalidateQueries(filter);
      throw error;
    });
    showAlarm(id, alarm);
    return alarm;
  }

  async function setEnabled(alarm: Alarm, isEnabled: boolean) {
    showAlarm(alarm.id, { ...alarm, isEnabled });
    try {
      await enqueueWrite((client) => alarmStore.setAlarmEnabled(client, alarm, isEnabled));
    } catch (error) {
      showAlarm(alarm.id, alarm);
      reportFailure(t('alarms.switchFailed'), error);
    }
  }

  async function restoreAlarm(alarm: Alarm, config: object) {
    try {
      const entityId = await enqueueWrite((client) =>
        alarmStore.installAutomation(client, alarm.id, config, alarm.isEnabled),
      );
      showAlarm(alarm.id, { ...alarm, entityId });
    } catch (error) {
      if (isDisposed) return;
      const action = { label: t('common.retry'), onPress: () => void restoreAlarm(alarm, config) };
      toasts.showToast({
        title: t('alarms.restoreFailed'),
        detail: describeHubError(error),
        action,
      });
    }
  }

  async function deleteAlarm(alarm: Alarm) {
    const config = await enqueueWrite((client) => alarmStore.deleteAlarm(client, alarm.id));
    showAlarm(alarm.id, null);
    if (!config || isDisposed) return;
    const action = { label: t('alarms.undo'), onPress: () => void restoreAlarm(alarm, config) };
    toasts.showToast({ title: t('alarms.deleted'), action });
  }

  return {
    loadOverview,
    saveAlarm,
    setEnabled,
    deleteAlarm,
    isEditedOnHub: (id: string) =>
      enqueueOperation((client) => alarmStore.isAlarmEditedOnHub(client, id)),
    triggerAlarm: (alarm: Alarm) =>
      enqueueOperation((client) => alarmStore.triggerAlarm(client, alarm)),
  };
}

export const getAlarmService = defineSessionService(createAlarmService);

export function useAlarmOverview() {
  const { loadOverview } = getAlarmService(useSession());
  return useQuery({
    queryKey: ALARMS_QUERY_KEY,
    queryFn: loadOverview,
    staleTime: OVERVIEW_STALE_TIME_MS,
    // The session's default repeats a read until the server is connected, which the hub is not part of.
    retry: false,
  });
}
