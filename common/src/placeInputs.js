import { z } from 'zod';
import { flagField, idField, latField, lngField, nameField, numberField } from './inputs.js';
import { PLACE_RADIUS_M } from './limits.js';

const RADIUS_MESSAGE = `Use a radius from ${PLACE_RADIUS_M.min} to ${PLACE_RADIUS_M.max} m.`;
const radiusField = numberField(PLACE_RADIUS_M.min, PLACE_RADIUS_M.max, RADIUS_MESSAGE).int(
  RADIUS_MESSAGE,
);
const alertChoice = z.object({
  subjectMemberId: idField,
  onArrive: flagField.optional(),
  onLeave: flagField.optional(),
});

export const placeInput = z.object({
  id: idField.optional(),
  name: nameField,
  lat: latField,
  lng: lngField,
  radiusM: radiusField.default(PLACE_RADIUS_M.usual),
  alerts: z.array(alertChoice).optional(),
});

/** An edit names only what it changes, so that it cannot undo someone else's. */
export const placeChanges = placeInput
  .omit({ id: true })
  .extend({ radiusM: radiusField })
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    error: 'Give both a latitude and a longitude, or neither.',
    path: ['lat'],
  });
