import { useState } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';
import FeedbackProvider from '../components/ui/FeedbackProvider';
import { useAppearance } from '../context/AppearanceContext';
import { useSession } from '../context/SessionContext';
import StartingScreen from '../screens/StartingScreen';
import { paperTheme } from '../theme/libraryThemes';
import { HOME_ROUTES } from './registry';
import SessionNavigator from './SessionNavigator';

export default function AppNavigator() {
  const appearance = useAppearance();
  const paperBase = useTheme();
  const { status, device } = useSession();
  const known = status in HOME_ROUTES;

  // Each state gets a new navigator, so that no screen or question of the last one is left over.
  const key = `${status} ${device?.id}`;
  const [opened, setOpened] = useState({ key: null, count: 0 });
  if (known && opened.key !== key) setOpened({ key, count: opened.count + 1 });

  return (
    <ThemeProvider theme={paperTheme(paperBase, appearance)}>
      {known ? (
        <SessionNavigator key={key} status={status} followsLaunchLink={opened.count === 1} />
      ) : (
        <FeedbackProvider>
          <StartingScreen />
        </FeedbackProvider>
      )}
    </ThemeProvider>
  );
}
