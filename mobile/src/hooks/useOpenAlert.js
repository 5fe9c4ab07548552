import { useNavigation } from '@react-navigation/native';
import { alertTarget } from '../utils/alertTargets';
import { useLatest } from './useLatest';

/** Gives `open(data)`, which goes to the screen that an alert is about. */
export function useOpenAlert() {
  const navigation = useNavigation();
  return useLatest((data) => {
    // Outside any screen this is the container, whose own `getState` is empty until a first move.
    const { routeNames } = navigation.getRootState?.() ?? navigation.getState();
    const { name, params } = alertTarget(data, routeNames);
    navigation.navigate(name, params, { pop: name === 'Tabs' });
  });
}
