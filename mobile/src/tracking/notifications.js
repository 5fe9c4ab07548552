import { Mutex } from 'async-mutex';
import { createListeners } from '../api/listeners';
import { readStored, writeStored } from '../api/storage';
import { t } from '../i18n';
import {
  cancelScheduled,
  dismiss,
  dismissShown,
  listScheduledIds,
  notify,
  readNotificationPermission,
  requestNotificationPermission,
} from './os/notifier';

export { onNotificationTap } from './os/notifier';

const ENABLED_KEY = 'pref:notifications';
const REMINDERS_KEY = 'tracking:reminders';
const ASKED_TO_OPEN_KEY = 'tracking:askedToOpen';
const OPEN_APP_ID = 'open-app';
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDERS = 30;

const scheduling = new Mutex();
const settingListeners = createListeners();
let knownWindows = null;

export const onNotificationSettingChanged = settingListeners.add;

/** `permission` is 'granted', 'denied', 'undetermined', or 'unsupported' in a browser. */
export async function readNotificationSetting() {
  return {
    enabled: await readStored(ENABLED_KEY, true),
    permission: await readNotificationPermission(),
  };
}

/** Turning them on also asks the OS. */
export async function setNotificationsEnabled(enabled) {
  await writeStored(ENABLED_KEY, enabled);
  if (enabled) await requestNotificationPermission();
  if (knownWindows) await scheduleDriveReminders(knownWindows);
  await settingListeners.notify();
}

export async function notifyIfAllowed(notification) {
  if (await mayNotify()) await notify(notification);
}

/** Android lets the app start its service only from the screen, so it asks once for one tap. */
export async function askToBeOpened(isNeeded) {
  if (isNeeded === (await readStored(ASKED_TO_OPEN_KEY, false))) return;
  await writeStored(ASKED_TO_OPEN_KEY, isNeeded);
  if (!isNeeded) return dismiss(OPEN_APP_ID);
  await notifyIfAllowed({
    id: OPEN_APP_ID,
    title: t('tracking.openApp.title'),
    body: t('tracking.openApp.body'),
  });
}

/** The system may have ended the app by the time a leg opens, so its driver is asked to open it. */
export function scheduleDriveReminders(windows) {
  knownWindows = windows;
  return scheduling.runExclusive(async () => {
    const coming = (await mayNotify()) ? windows.filter(({ from }) => from > Date.now()) : [];
    const reminders = coming
      .sort((first, second) => first.from - second.from)
      .slice(0, MAX_REMINDERS)
      .map(({ legId, name, from }) => ({
        id: reminderId(legId),
        title: t('tracking.reminder.title'),
        body: t('tracking.reminder.body', { name }),
        data: { type: 'leg:reminder', legId },
        at: from,
      }));
    const earlier = await readStored(REMINDERS_KEY, []);
    if (JSON.stringify(earlier) === JSON.stringify(reminders)) return;
    const overdue = await findOverdue(earlier, windows);
    await cancelScheduled();
    for (const reminder of [...overdue, ...reminders]) await notify(reminder);
    await writeStored(REMINDERS_KEY, reminders);
  });
}

// Android may show a scheduled notification up to an hour late, so an app that is awake shows it.
async function findOverdue(reminders, windows) {
  const waitingIds = await listScheduledIds();
  const openIds = windows
    .filter(({ from }) => from <= Date.now())
    .map(({ legId }) => reminderId(legId));
  return reminders
    .filter(({ id }) => waitingIds.includes(id) && openIds.includes(id))
    .map((reminder) => ({ ...reminder, at: undefined }));
}

function reminderId(legId) {
  return `drive:${legId}`;
}

export async function clearNotifications() {
  await scheduleDriveReminders([]);
  await dismissShown();
}

async function mayNotify() {
  const { enabled, permission } = await readNotificationSetting();
  return enabled && permission === 'granted';
}
