import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import AlertToasts from '../components/alerts/AlertToasts';
import ClaimOutcomes from '../components/carpools/ClaimOutcomes';
import ConsentResumer from '../components/consent/ConsentResumer';
import { withCrashGuard } from '../components/ui/CrashGuard';
import FeedbackProvider from '../components/ui/FeedbackProvider';
import { useAppearance } from '../context/AppearanceContext';
import { t } from '../i18n';
import { navigationTheme } from '../theme/libraryThemes';
import { linkingFor } from './linking';
import { HOME_ROUTES, screensFor } from './registry';
import Tabs from './Tabs';
import { useFirstRoutes } from './useFirstRoutes';

const Stack = createNativeStackNavigator();
const DOCUMENT_TITLE = { formatter: () => t('app.name') };

/** The screens of one state of the session, and what runs beside them inside a family. */
export default function SessionNavigator({ status, followsLaunchLink }) {
  const appearance = useAppearance();
  const [linking] = useState(() => linkingFor(status));
  const firstRoutes = useFirstRoutes();
  const inFamily = HOME_ROUTES[status] === 'Tabs';

  return (
    <NavigationContainer
      theme={navigationTheme(appearance)}
      linking={linking}
      initialState={followsLaunchLink ? undefined : firstRoutes}
      documentTitle={DOCUMENT_TITLE}
    >
      <FeedbackProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={withCrashGuard}>
          {inFamily && <Stack.Screen name="Tabs" component={Tabs} />}
          {screensFor(status).stacked.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        {inFamily && (
          <>
            <AlertToasts />
            <ConsentResumer />
            <ClaimOutcomes />
          </>
        )}
      </FeedbackProvider>
    </NavigationContainer>
  );
}
