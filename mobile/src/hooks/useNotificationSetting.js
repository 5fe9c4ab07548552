import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { logFailure } from '../api/logFailure';
import {
  onNotificationSettingChanged,
  readNotificationSetting,
  setNotificationsEnabled,
} from '../tracking/notifications';
import { useAction } from './useAction';
import { useAppActive } from './useAppActive';

/** Gives `{ permission, isOn, isOff, change }`. Both flags are false while loading, and in a browser. */
export function useNotificationSetting() {
  const [{ enabled, permission }, setSetting] = useState({});
  const isActive = useAppActive();

  // It is read again when the app returns, perhaps from the phone's settings.
  useEffect(() => {
    const read = () =>
      readNotificationSetting().then(setSetting, logFailure('read the notification setting'));
    if (isActive) read();
    return onNotificationSettingChanged(read);
  }, [isActive]);

  const change = useAction(async (wanted) => {
    await setNotificationsEnabled(wanted);
    if (wanted && permission === 'denied') await Linking.openSettings();
  });
  const isOn = Boolean(enabled) && permission === 'granted';
  const isOff = !isOn && Boolean(permission) && permission !== 'unsupported';
  return { permission, isOn, isOff, change };
}
