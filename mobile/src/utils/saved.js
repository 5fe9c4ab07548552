import AsyncStorage from '@react-native-async-storage/async-storage';
import { logFailure } from './log';

// For copies and preferences, which the app can do without: a failure is logged, never thrown.

export async function readSaved(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch (error) {
    logFailure(`Reading ${key}`, error);
    return null;
  }
}

export async function writeSaved(key, value) {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    logFailure(`Saving ${key}`, error);
  }
}
