import { alarmDelayMs } from './alarms.js';

/** The OS's side of expo-notifications, as the functions of that module. */
export function notificationFunctions(phone) {
  const scheduled = phone.scheduledNotifications;
  const isAndroid = phone.platform === 'android';

  // Android 13 and later report an app that has never asked as denied.
  function permission() {
    const isUnasked = phone.notificationPermission === 'undetermined';
    const status = isUnasked && isAndroid ? 'denied' : phone.notificationPermission;
    const canAskAgain = phone.notificationPermission !== 'denied';
    return { status, granted: status === 'granted', canAskAgain };
  }

  function dismiss(matches) {
    for (const notification of phone.notifications.filter(matches)) notification.dismissed = true;
  }

  return {
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      const canPrompt = !isAndroid || phone.notificationChannel;
      if (canPrompt && phone.notificationPermission === 'undetermined') {
        phone.notificationPermission = 'granted';
      }
      return permission();
    },
    getNotificationChannelAsync: () => phone.notificationChannel,
    setNotificationChannelAsync(id, channel) {
      phone.notificationChannel ??= channel;
    },
    scheduleNotificationAsync({ identifier: id, content, trigger }) {
      const show = () => {
        scheduled.delete(id);
        if (permission().granted) phone.notifications.push({ id, ...content, at: Date.now() });
      };
      clearTimeout(scheduled.get(id));
      if (!trigger?.date) return show();
      const waitMs = trigger.date - phone.now();
      scheduled.set(id, setTimeout(show, waitMs + alarmDelayMs(phone, waitMs)));
    },
    getAllScheduledNotificationsAsync: () =>
      [...scheduled.keys()].map((identifier) => ({ identifier })),
    cancelAllScheduledNotificationsAsync() {
      for (const timer of scheduled.values()) clearTimeout(timer);
      scheduled.clear();
    },
    dismissNotificationAsync: (identifier) => dismiss(({ id }) => id === identifier),
    dismissAllNotificationsAsync: () => dismiss(() => true),
  };
}
