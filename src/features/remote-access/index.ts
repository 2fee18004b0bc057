export { describeRemoteAccessError, REMOTE_ACCESS_HINTS } from './describe-remote-access-error';
export { FetchRemoteIdButton } from './FetchRemoteIdButton';
export { openEndpointById } from './open-endpoint';
