import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import CrashBoundary from '../components/app/CrashBoundary';
import { Screen, useTheme } from '../design-system';
import useBackgroundWork from '../hooks/useBackgroundWork';
import AboutScreen from '../screens/about/AboutScreen';
import BagDetailScreen from '../screens/bags/BagDetailScreen';
import BagsScreen from '../screens/bags/BagsScreen';
import CustomDiscScreen from '../screens/bags/CustomDiscScreen';
import EntryEditScreen from '../screens/bags/EntryEditScreen';
import CompareScreen from '../screens/discs/CompareScreen';
import DiscDetailScreen from '../screens/discs/DiscDetailScreen';
import PlasticCompareScreen from '../screens/discs/PlasticCompareScreen';
import SimilarDiscsScreen from '../screens/discs/SimilarDiscsScreen';
import GapReportScreen from '../screens/gaps/GapReportScreen';
import SearchScreen from '../screens/search/SearchScreen';
import TopTabBar from './TopTabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const tabBar = (props) => <TopTabBar {...props} />;
const screenLayout = ({ navigation, children }) => (
  <CrashBoundary navigation={navigation}>{children}</CrashBoundary>
);

function Home() {
  return (
    <Screen>
      <Tabs.Navigator
        backBehavior="history"
        tabBar={tabBar}
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tabs.Screen name="Search" component={SearchScreen} />
        <Tabs.Screen name="Bags" component={BagsScreen} />
        <Tabs.Screen name="GapReport" component={GapReportScreen} options={{ title: 'Gap Report' }} />
      </Tabs.Navigator>
    </Screen>
  );
}

export default function RootNavigator() {
  const { isDark, background } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );
  useBackgroundWork();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="DiscDetail" component={DiscDetailScreen} />
        <Stack.Screen name="SimilarDiscs" component={SimilarDiscsScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="PlasticCompare" component={PlasticCompareScreen} />
        <Stack.Screen name="BagDetail" component={BagDetailScreen} />
        <Stack.Screen name="CustomDisc" component={CustomDiscScreen} />
        <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
