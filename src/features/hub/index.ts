export { AlarmRequirements, type Requirement } from './AlarmRequirements';
export { AuthorizationScreen } from './AuthorizationScreen';
export { describeHubError } from './describe-hub-error';
export { createPageOpener } from './open-authorization-page';

/** The session's query for its alarms, which a change of the hub link resets. */
export const ALARMS_QUERY_KEY = ['alarms'];
