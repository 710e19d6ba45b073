import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Overlays } from '../components/ui';
import { useColours } from '../theme';
import { Background } from './Background';
import { CrashGuard } from './CrashGuard';
import { SCREENS, TABS } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const pathsOf = (screens) => Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

// A linked screen opens on top of the tabs, so Back always has somewhere to go.
const linking = {
  prefixes: ['hopward://'],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) } },
};

const shared = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <CrashGuard>{children}</CrashGuard>,
};

const Tabs = () => (
  <Tab.Navigator
    initialRouteName="Map"
    backBehavior="initialRoute"
    tabBar={(props) => <TabBar {...props} />}
    {...shared}
  >
    {Object.entries(TABS).map(([name, { screen }]) => (
      <Tab.Screen key={name} name={name} component={screen} />
    ))}
  </Tab.Navigator>
);

export function Navigation() {
  const { t } = useTranslation();
  const { page } = useColours();
  if (useIsRestoring()) return null;
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ formatter: () => t('kit.appName') }}
    >
      <Stack.Navigator {...shared}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(SCREENS).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
      <Overlays />
      <Background />
    </NavigationContainer>
  );
}
