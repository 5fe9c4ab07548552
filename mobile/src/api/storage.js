import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readStored(key, fallback = null) {
  const text = await AsyncStorage.getItem(key);
  return text === null ? fallback : JSON.parse(text);
}

export function writeStored(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
