export interface CrashReporter {
  /** False in a build without an address for the reports. */
  isAvailable: boolean;
  /** Nothing is loaded, stored or sent before the first call with true. */
  setEnabled: (isEnabled: boolean) => void;
  /** Reports an error that the app caught. It does nothing while reporting is off. */
  reportError: (error: unknown) => void;
}
