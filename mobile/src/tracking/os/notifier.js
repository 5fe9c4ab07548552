import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../../i18n';

// Local notifications only. No push token is ever asked for.

const CHANNEL_ID = 'alerts';

export async function readNotificationPermission() {
  return (await Notifications.getPermissionsAsync()).status;
}

export async function requestNotificationPermission() {
  // Android shows its prompt only once a channel exists.
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

/** Shows a notification at the time `at`, or now. A second with the same id replaces the first. */
export async function notify({ id, title, body, at }) {
  await ensureChannel();
  const when = at && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { channelId: CHANNEL_ID, ...when },
  });
}

export function cancelScheduled() {
  return Notifications.cancelAllScheduledNotificationsAsync();
}

export function dismissShown() {
  return Notifications.dismissAllNotificationsAsync();
}

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('tracking.alertChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}
