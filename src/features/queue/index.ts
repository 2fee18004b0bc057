export { transferPlayback } from './queue-actions';
export { QueuePanel } from './QueuePanel';
export { SaveQueueScreen } from './SaveQueueScreen';
export { TransferSheet } from './TransferSheet';
