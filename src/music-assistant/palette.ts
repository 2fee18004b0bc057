import * as v from 'valibot';
import type { Client } from './client';
import { allowMissing, decodeValue } from './decoding';
import type { ImageReference } from './images';

const colorSchema = allowMissing(
  v.pipe(
    v.tuple([v.number(), v.number(), v.number()]),
    v.transform(([red, green, blue]) => `rgb(${red}, ${green}, ${blue})`),
  ),
);

export const paletteSchema = v.pipe(
  v.object({ background_dark: colorSchema, primary: colorSchema, accent: colorSchema }),
  v.transform((wire) => ({
    background: wire.background_dark,
    primary: wire.primary,
    accent: wire.accent,
  })),
);

/** The main colors of an image, as CSS colors. */
export type Palette = v.InferOutput<typeof paletteSchema>;

export async function getImagePalette(
  client: Client,
  image: ImageReference,
): Promise<Palette | null> {
  if (!client.capabilities.canReadImagePalette || !image.proxyId) return null;
  const result = await client.sendCommand('metadata/get_image_palette', {
    image_id: image.proxyId,
  });
  return decodeValue(allowMissing(paletteSchema), result);
}
