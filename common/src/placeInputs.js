import { z } from 'zod';
import { flagField, idField, latField, lngField, nameField, numberField } from './inputs.js';
import { PLACE_RADIUS_M } from './limits.js';

const RADIUS_MESSAGE = `Use a radius from ${PLACE_RADIUS_M.min} to ${PLACE_RADIUS_M.max} m.`;
export const placeInput = z.object({
  name: nameField,
  lat: latField,
  lng: lngField,
  radiusM: numberField(PLACE_RADIUS_M.min, PLACE_RADIUS_M.max, RADIUS_MESSAGE)
    .int(RADIUS_MESSAGE)
    .default(PLACE_RADIUS_M.usual),
  alerts: z
    .array(z.object({ subjectMemberId: idField, onArrive: flagField, onLeave: flagField }))
    .optional(),
});
