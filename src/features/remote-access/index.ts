export { describeRemoteAccessError, REMOTE_ACCESS_HINTS } from './describe-remote-access-error';
export { FetchRemoteIdButton } from './FetchRemoteIdButton';
export { createOfflineEndpoint } from './image-cache';
export { openEndpointById } from './open-endpoint';
export { verifyRemoteId } from './verify-remote-id';
