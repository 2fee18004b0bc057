import * as v from 'valibot';
import type { PlatformServices } from '../../platform/platform-services';
import { MAXIMUM_NAME_BYTE_COUNT } from '../../sendspin/player-state';
import { normalizeText } from '../../text/normalize-text';
import { t } from '../../text/translate';

export const phoneNameFormSchema = v.object({
  name: v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.nonEmpty(t('phone.name.required')),
    v.maxBytes(MAXIMUM_NAME_BYTE_COUNT, t('phone.name.tooLong')),
  ),
});

/** The name that the server and other people see. */
export function getPhoneName(customName: string | null, platform: PlatformServices): string {
  return customName ?? platform.deviceName;
}
