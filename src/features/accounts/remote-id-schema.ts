import * as v from 'valibot';
import { isRemoteId, normalizeRemoteId, REMOTE_ID_LENGTH } from '../../remote-access/remote-id';
import { t } from '../../text/translate';

function describeInvalidId({ length }: string): string {
  return length === REMOTE_ID_LENGTH
    ? t('remoteAccess.errors.malformed')
    : t('remoteAccess.errors.wrongLength', { expectedLength: REMOTE_ID_LENGTH, length });
}

/** A form field that is empty or yields a normalized Remote ID. */
export const optionalRemoteIdSchema = v.pipe(
  v.string(),
  v.transform(normalizeRemoteId),
  v.check(
    (text) => text === '' || isRemoteId(text),
    ({ input }) => describeInvalidId(input),
  ),
);
