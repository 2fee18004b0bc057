import Config from 'react-native-config';
import type { CrashReporter } from '../crash-reporter';
import { scrubCrashEvent } from '../scrub-crash-event';

async function startSentry(dsn: string) {
  const sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    beforeSend: scrubCrashEvent,
    // The native SDKs send their own events without `beforeSend`, so they only store and deliver.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableWatchdogTerminationTracking: false,
    enableAppHangTracking: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
  return sentry;
}

export function createCrashReporter(): CrashReporter {
  const dsn = Config.SENTRY_DSN ?? '';
  let runningSentry: ReturnType<typeof startSentry> | undefined;

  return {
    isAvailable: dsn !== '',
    setEnabled(isEnabled) {
      if (isEnabled && dsn !== '') {
        runningSentry ??= startSentry(dsn);
      } else {
        void runningSentry?.then((sentry) => sentry.close());
        runningSentry = undefined;
      }
    },
    reportError: (error) => void runningSentry?.then((sentry) => sentry.captureException(error)),
  };
}
