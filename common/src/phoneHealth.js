/** A child's guardians are alerted when the battery is at or below this level. */
export const LOW_BATTERY_PCT = 15;
