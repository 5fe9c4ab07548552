import { t } from '../i18n';

/** "9 min", marked as approximate when no road route was to be had. */
export function formatEta(etaSec, approximate) {
  const count = Math.max(1, Math.round(etaSec / 60));
  return t(approximate ? 'eta.approximate' : 'eta.exact', { count });
}
