import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { fontFiles } from '../theme/fontFiles';
import { darkPalette, lightPalette } from '../theme/palettes';
import { readSaved, writeSaved } from '../utils/saved';

const PREFERENCE_KEY = 'pref:appearance';

const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
  const systemScheme = useColorScheme();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [preference, setPreference] = useState(null);

  useEffect(() => {
    readSaved(PREFERENCE_KEY).then((saved) => setPreference(saved ?? 'dark'));
  }, []);

  const isDark = (preference === 'system' ? systemScheme : preference) !== 'light';
  const appearance = useMemo(
    () => ({
      colors: isDark ? darkPalette : lightPalette,
      isDark,
      preference,
      setPreference(chosen) {
        setPreference(chosen);
        writeSaved(PREFERENCE_KEY, chosen);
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
