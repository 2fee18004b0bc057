export { QueuePanel } from './QueuePanel';
export { SaveQueueSheet } from './SaveQueueSheet';
export { TransferSheet } from './TransferSheet';
