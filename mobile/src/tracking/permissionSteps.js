import { askForLocation } from '.';
import { readNotificationSetting, setNotificationsEnabled } from './notifications';
import { hasStandby, sharesWhenClosed } from './os/adapter';

// `explain(step)` tells the person why, before the OS's own prompt, and resolves to whether to go on.

/** Asks for location, then for location in the background, then for notifications. */
export async function runPermissionSteps(explain) {
  if (!(await explain('location'))) return;
  const granted = await askForLocation('location');
  if (granted && sharesWhenClosed && (await explain(hasStandby ? 'standby' : 'always'))) {
    await askForLocation('always');
  }
  await runNotificationStep(explain);
}

export async function runNotificationStep(explain) {
  const { enabled, permission } = await readNotificationSetting();
  if (enabled && permission === 'undetermined' && (await explain('notifications'))) {
    await setNotificationsEnabled(true);
  }
}
