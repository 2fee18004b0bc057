export { LyricsPanel } from './LyricsPanel';
export { PlayerMenuSheet } from './PlayerMenuSheet';
export { PlayerSheet } from './PlayerSheet';
export { SleepTimerSheet } from './SleepTimerSheet';
