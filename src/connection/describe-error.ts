import {
  CommandError,
  ConnectionClosedError,
  ReplyTooLargeError,
  TimeoutError,
} from '../music-assistant/errors';
import { t } from '../text/translate';

/** The user-facing cause of a failed command. A refusal is the server's own text. */
export function describeError(error: unknown): string {
  if (error instanceof CommandError && error.details) return error.details;
  if (error instanceof TimeoutError) return t('common.errors.timeout');
  if (error instanceof ConnectionClosedError) return t('common.errors.unreachable');
  if (error instanceof ReplyTooLargeError) return t('common.errors.tooLarge');
  return t('common.errors.unexpected');
}
