export { createEmptyWatchState, createWatchState, startWatchUpdates } from './watch-state';
