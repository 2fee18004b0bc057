import type { AppDriver } from './app-driver';

/** Drives a fresh install, and calls `capture` at each state to photograph. */
export type Scenario = (app: AppDriver, capture: (name: string) => Promise<void>) => Promise<void>;
