import { Mutex } from 'async-mutex';
import { readStored, writeStored } from '../api/storage';
import { t } from '../i18n';
import {
  cancelScheduled,
  dismissShown,
  notify,
  readNotificationPermission,
  requestNotificationPermission,
} from './os/notifier';

const ENABLED_KEY = 'pref:notifications';
const REMINDERS_KEY = 'tracking:reminders';
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDERS = 30;

const scheduling = new Mutex();
let knownWindows = null;

/** `permission` is 'granted', 'denied', 'undetermined', or 'unsupported' in a browser. */
export async function readNotificationSetting() {
  return {
    enabled: await readStored(ENABLED_KEY, true),
    permission: await readNotificationPermission(),
  };
}

/** Turning them on also asks the OS. Resolves to the new setting. */
export async function setNotificationsEnabled(enabled) {
  await writeStored(ENABLED_KEY, enabled);
  if (enabled) await requestNotificationPermission();
  if (knownWindows) await scheduleDriveReminders(knownWindows);
  return readNotificationSetting();
}

export async function notifyIfAllowed(notification) {
  if (await mayNotify()) await notify(notification);
}

/** Nothing can wake a still iPhone when its leg opens, so its owner is asked to open the app. */
export function scheduleDriveReminders(windows) {
  knownWindows = windows;
  return scheduling.runExclusive(async () => {
    const coming = (await mayNotify()) ? windows.filter(({ from }) => from > Date.now()) : [];
    const reminders = coming
      .sort((first, second) => first.from - second.from)
      .slice(0, MAX_REMINDERS)
      .map(({ legId, name, from }) => ({
        id: `drive:${legId}`,
        title: t('tracking.reminder.title'),
        body: t('tracking.reminder.body', { name }),
        at: from,
      }));
    if (JSON.stringify(await readStored(REMINDERS_KEY, [])) === JSON.stringify(reminders)) return;
    await cancelScheduled();
    for (const reminder of reminders) await notify(reminder);
    await writeStored(REMINDERS_KEY, reminders);
  });
}

export async function clearNotifications() {
  await scheduleDriveReminders([]);
  await dismissShown();
}

async function mayNotify() {
  const { enabled, permission } = await readNotificationSetting();
  return enabled && permission === 'granted';
}
