import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/ui/CrashGuard';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { FamilyProvider } from './src/context/FamilyContext';
import { SessionProvider } from './src/context/SessionContext';
import AppNavigator from './src/navigation/AppNavigator';

export default function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AppearanceProvider>
          <CrashGuard>
            <SessionProvider>
              <FamilyProvider>
                <AppNavigator />
              </FamilyProvider>
            </SessionProvider>
          </CrashGuard>
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
