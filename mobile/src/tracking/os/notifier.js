import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n';

// Local notifications only. No push token is ever asked for.

const CHANNEL_ID = 'alerts';

export async function readNotificationPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (await isChannelBlocked()) return 'denied';
  // A fresh install on Android 13 or later reads as denied, although it has never been asked.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export async function requestNotificationPermission() {
  // Android shows its prompt only once a channel exists.
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

/** Shows a notification at the time `at`, or now. A second with the same id replaces the first. */
export async function notify({ id, title, body, data, at }) {
  await ensureChannel();
  const when = at && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { channelId: CHANNEL_ID, ...when },
  });
}

export function cancelScheduled() {
  return Notifications.cancelAllScheduledNotificationsAsync();
}

export async function listScheduledIds() {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  return scheduled.map(({ identifier }) => identifier);
}

export function dismiss(id) {
  return Notifications.dismissNotificationAsync(id);
}

/** Calls `listener(data)` for each tapped notification, starting with one that launched the app. */
export function onNotificationTap(listener) {
  function open(response) {
    Notifications.clearLastNotificationResponse();
    const { data } = response.notification.request.content;
    if (data?.type) listener(data);
  }
  const waiting = Notifications.getLastNotificationResponse();
  if (waiting) open(waiting);
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

export function dismissShown() {
  return Notifications.dismissAllNotificationsAsync();
}

// Android lets its owner turn off one kind of notification, and the permission still reads granted.
async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('tracking.alertChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}
