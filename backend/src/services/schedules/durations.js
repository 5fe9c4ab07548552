import { DAY, HOUR, MINUTE, SECOND } from '@family/common/time';

const ISO_DURATION = /^\+?P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/i;
const UNITS = [7 * DAY, DAY, HOUR, MINUTE, SECOND];

/** "PT1H30M" in milliseconds, or null if the text is something else. */
export function readIsoDuration(text) {
  const amounts = ISO_DURATION.exec(text)?.slice(1);
  return amounts?.reduce((sum, amount = 0, index) => sum + amount * UNITS[index], 0) ?? null;
}
