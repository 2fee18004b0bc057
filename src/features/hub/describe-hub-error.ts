import { describeError } from '../../connection/describe-error';
import { HubError } from '../../home-assistant/errors';
import { isUnanswered } from '../../music-assistant/errors';
import { t } from '../../text/translate';

/** The user-facing cause of a failed operation on the hub. */
export function describeHubError(error: unknown): string {
  if (error instanceof HubError) return t(`hub.errors.${error.failure}`);
  if (isUnanswered(error)) return t('hub.errors.unreachable');
  return describeError(error);
}
