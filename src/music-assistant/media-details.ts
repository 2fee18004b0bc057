import * as v from 'valibot';
import {
  allowMissing,
  createListSchema,
  optionalBoolean,
  optionalNumber,
  optionalString,
} from './decoding';

export interface Chapter {
  /** 1-based. */
  position: number;
  name: string;
  startSeconds: number;
}

/** The fields of playlists, folders, podcasts and audiobooks. Each is absent from other items. */
export interface MediaDetails {
  /** Whether the playlist's service accepts edits to it. */
  isEditable?: boolean;
  /** The display name of a playlist's owner. */
  owner?: string | null;
  /** Which users may edit a playlist. Null when the server does not restrict it. */
  access?: { ownerId: string | null; isCollaborative: boolean } | null;
  /** The argument that lists a folder. */
  path?: string | null;
  /** An audiobook's authors, or a podcast's publisher. */
  authorNames?: string[];
  narratorNames?: string[];
  description?: string | null;
  /** ISO 8601. */
  releaseDate?: string | null;
  chapters?: Chapter[];
  resumePositionSeconds?: number;
  isFullyPlayed?: boolean;
}

/** A person is a name or an artist object, and one list can mix the two. */
const personNamesSchema = createListSchema(
  v.union([
    v.string(),
    v.pipe(
      v.object({ name: v.string() }),
      v.transform(({ name }) => name),
    ),
  ]),
);

const chapterSchema = v.pipe(
  v.object({ position: v.number(), name: v.string(), start: v.number() }),
  v.transform((wire): Chapter => ({
    position: wire.position,
    name: wire.name,
    startSeconds: wire.start,
  })),
);

export const mediaDetailsSchema = v.pipe(
  v.object({
    is_editable: optionalBoolean,
    owner: optionalString,
    access: allowMissing(v.object({ owner: optionalString, collaborative: optionalBoolean })),
    path: optionalString,
    authors: personNamesSchema,
    narrators: personNamesSchema,
    publisher: optionalString,
    resume_position_ms: optionalNumber,
    fully_played: optionalBoolean,
    metadata: allowMissing(
      v.object({
        description: optionalString,
        release_date: optionalString,
        chapters: createListSchema(chapterSchema),
      }),
    ),
  }),
  v.transform((wire): MediaDetails => ({
    isEditable: wire.is_editable ?? false,
    owner: wire.owner,
    access: wire.access && {
      ownerId: wire.access.owner,
      isCollaborative: wire.access.collaborative ?? false,
    },
    path: wire.path,
    authorNames: wire.authors.length === 0 && wire.publisher ? [wire.publisher] : wire.authors,
    narratorNames: wire.narrators,
    description: wire.metadata?.description ?? null,
    releaseDate: wire.metadata?.release_date ?? null,
    chapters: wire.metadata?.chapters ?? [],
    resumePositionSeconds: (wire.resume_position_ms ?? 0) / 1000,
    isFullyPlayed: wire.fully_played ?? false,
  })),
);
