import * as v from 'valibot';
import { normalizeText } from '../../text/normalize-text';
import { t } from '../../text/translate';

const MAXIMUM_NAME_LENGTH = 200;

export const playlistFormSchema = v.object({
  name: v.pipe(
    v.string(),
    // A pasted name can contain line breaks, which a playlist file cannot store.
    v.transform(normalizeText),
    v.nonEmpty(t('playlists.form.nameMissing')),
    v.maxLength(
      MAXIMUM_NAME_LENGTH,
      t('playlists.form.nameTooLong', { limit: MAXIMUM_NAME_LENGTH }),
    ),
  ),
});

export type PlaylistFormValues = v.InferOutput<typeof playlistFormSchema>;
