import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useLatest } from './useLatest';

/** Android's back button closes a panel. The browser twin returns a ref for the panel. */
export function useModalBehavior(onDismiss) {
  const dismiss = useLatest(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [dismiss]);
}
