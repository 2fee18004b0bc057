import * as v from 'valibot';
import type { KeyValueStore } from '../platform/storage';
import { MAXIMUM_DELAY_MS } from '../sendspin/player-state';
import { createRequiredContext } from '../ui/create-required-context';
import { createPrefixedStore } from './prefixed-store';
import { createStoredSetting } from './stored-setting';

const CRASH_REPORTING_KEY = 'isCrashReportingEnabled';

/**
 * The settings that apply to every account. Each is its own record. While `isDemo()` is true, a
 * change is not stored and holds until `reloadValue`.
 */
export function createAppSettings(keyValueStore: KeyValueStore, isDemo: () => boolean) {
  const records = createPrefixedStore(keyValueStore, 'setting.');
  const storage: KeyValueStore = {
    ...records,
    set(key, value) {
      if (!isDemo()) records.set(key, value);
      // Consent that was withdrawn during the demo must not return after it.
      else if (key === CRASH_REPORTING_KEY) records.remove(key);
    },
  };
  const createFlag = (key: string, defaultValue: boolean) =>
    createStoredSetting(storage, key, { version: 1, schema: v.boolean(), defaultValue });

  return {
    theme: createStoredSetting(storage, 'theme', {
      version: 1,
      schema: v.picklist(['system', 'light', 'dark']),
      defaultValue: 'system',
    }),
    isLiveActivityEnabled: createFlag('isLiveActivityEnabled', true),
    areVolumeKeysEnabled: createFlag('areVolumeKeysEnabled', false),
    isPhonePlayerEnabled: createFlag('isPhonePlayerEnabled', true),
    /** Null until the user replaces the device's name. */
    phoneName: createStoredSetting(storage, 'phoneName', {
      version: 1,
      schema: v.nullable(v.string()),
      defaultValue: null,
    }),
    phoneSyncDelayMs: createStoredSetting(storage, 'phoneSyncDelayMs', {
      version: 1,
      schema: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAXIMUM_DELAY_MS)),
      defaultValue: 0,
    }),
    isCrashReportingEnabled: createFlag(CRASH_REPORTING_KEY, false),
  };
}

export type AppSettings = ReturnType<typeof createAppSettings>;

export const [AppSettingsContext, useAppSettings] =
  createRequiredContext<AppSettings>('AppSettingsContext');
