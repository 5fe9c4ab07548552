import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The browser version is served by the backend itself; a phone is told at build time. */
export const serverAddress =
  Platform.OS === 'web' ? window.location.origin : Constants.expoConfig?.extra?.serverAddress;
