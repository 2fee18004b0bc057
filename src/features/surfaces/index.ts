export { parseRemoteCommand, runRemoteCommand } from './remote-command';
export { createSnapshotSource, type SnapshotSource } from './snapshot-source';
export { isSameContent, limitText, omitPosition } from './snapshot';
