import type { CrashReporter } from '../../src/platform/crash-reporter';

export function createMemoryCrashReporter() {
  const state = { isEnabled: false, reportedErrors: [] as unknown[] };
  const reporter: CrashReporter = {
    isAvailable: true,
    setEnabled: (isEnabled) => void (state.isEnabled = isEnabled),
    reportError(error) {
      if (state.isEnabled) state.reportedErrors.push(error);
    },
  };
  return { ...reporter, state };
}
