import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { withCrashGuard } from '../components/ui/CrashGuard';
import TabBar from '../components/ui/TabBar';
import { useSession } from '../context/SessionContext';
import { screensFor } from './registry';

const Tab = createBottomTabNavigator();

export default function Tabs() {
  const { tabs, stacked } = screensFor(useSession().status);
  const available = [...tabs, ...stacked].map(({ name }) => name);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={withCrashGuard}
      tabBar={({ state, navigation }) => (
        <TabBar
          available={available}
          current={state.routes[state.index].name}
          onChoose={navigation.navigate}
        />
      )}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
