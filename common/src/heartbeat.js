import { MINUTE, SECOND } from './time.js';

/** How often the server sends a beat to an app that is on screen. */
export const ON_SCREEN_PACE_MS = 8 * SECOND;

/** The paces that a closed app tries in turn, each a little under a round idle limit. */
export const CLOSED_PACES_MS = [4, 6.75, 9, 14, 19, 28].map((minutes) => minutes * MINUTE);

/** The slowest beat, plus the time that a sleeping Android phone can take to notice a lost one. */
export const LONGEST_HEALTHY_SILENCE_MS = 45 * MINUTE;
