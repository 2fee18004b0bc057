import type { Locator } from 'playwright-core';
import type { AppDriver } from './app-driver';

/** `subject` is an element that the screenshots of a scrolling screen must include. */
type Capture = (stateName: string, subject?: Locator) => Promise<void>;

/** Drives a fresh install, and calls `capture` at each state to photograph. */
export type Scenario = (app: AppDriver, capture: Capture) => Promise<void>;
