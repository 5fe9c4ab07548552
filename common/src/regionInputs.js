import { z } from 'zod';
import { latField, lngField, textField } from './inputs.js';

export const MIN_STREET_ZOOM = 6;
export const MAX_STREET_ZOOM = 14;
export const MAX_SEARCH_LENGTH = 200;

const POINT_MESSAGE = 'Use a latitude and a longitude, such as 47.14,9.52.';
const pointField = z
  .string(POINT_MESSAGE)
  .describe('lat,lng')
  .regex(/^ *-?\d*\.?\d+(e-\d+)? *, *-?\d*\.?\d+(e-\d+)? *$/, POINT_MESSAGE)
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([latField, lngField]))
  .transform(([lat, lng]) => ({ lat, lng }));

export const etaInput = z.object({ from: pointField, to: pointField });

const ACCURACY_MESSAGE = 'Give the accuracy as a number of metres.';
export const addressInput = z.object({
  at: pointField,
  accuracyM: z
    .string(ACCURACY_MESSAGE)
    .regex(/^\d*\.?\d+$/, ACCURACY_MESSAGE)
    .transform(Number)
    .optional(),
});

export const addressSearchInput = z.object({
  q: textField(1, MAX_SEARCH_LENGTH),
});

const TILE_MESSAGE = `Use a map tile up to zoom ${MAX_STREET_ZOOM}.`;
const tileNumberField = z.string().regex(/^\d+$/, TILE_MESSAGE).transform(Number);

export const tileInput = z
  .object({ z: tileNumberField, x: tileNumberField, y: tileNumberField })
  .refine(
    (tile) => tile.z <= MAX_STREET_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z,
    TILE_MESSAGE,
  );
