import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { logFailure } from '../api/logFailure';
import { readStored, writeStored } from '../api/storage';
import { fontFiles } from '../theme/fontFiles';
import { darkPalette, lightPalette } from '../theme/palettes';

const PREFERENCE_KEY = 'pref:appearance';

const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
  const systemScheme = useColorScheme();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [preference, setPreference] = useState(null);

  useEffect(() => {
    readStored(PREFERENCE_KEY)
      .catch(logFailure('read the appearance'))
      .then((saved) => setPreference(saved ?? 'dark'));
  }, []);

  const isDark = (preference === 'system' ? systemScheme : preference) !== 'light';
  const appearance = useMemo(
    () => ({
      colors: isDark ? darkPalette : lightPalette,
      isDark,
      preference,
      setPreference(chosen) {
        setPreference(chosen);
        writeStored(PREFERENCE_KEY, chosen).catch(logFailure('save the appearance'));
      },
    }),
    [isDark, preference],
  );

  // A font that fails to load leaves the system's own, which is better than no app.
  if (!preference || !(fontsLoaded || fontError)) return null;
  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </AppearanceContext>
  );
}

export function useAppearance() {
  return useContext(AppearanceContext);
}
