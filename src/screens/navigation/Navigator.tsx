import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { COLOURS } from '../../constants/theme';
import { usePreloadedFavourites } from '../../context/libraryQueries';
import { FavouritesScreen } from '../Favourites/FavouritesScreen';
import { MoviesScreen } from '../Home/MoviesScreen';
import { ImportScreen } from '../Import/ImportScreen';
import { LineListScreen } from '../LineList/LineListScreen';
import { ManualEntryScreen } from '../ManualEntry/ManualEntryScreen';
import { PlayerScreen } from '../Player/PlayerScreen';
import { PracticeScreen } from '../Practice/PracticeScreen';
import { ReviewSummaryScreen } from '../ReviewSummary/ReviewSummaryScreen';
import { SettingsScreen } from '../Settings/SettingsScreen';
import type { StackRoutes, TabRoutes } from './routes';
import { TabCapsule } from './TabCapsule';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLOURS.page } };

function Tabs(): ReactElement {
  usePreloadedFavourites();
  return (
    <Tab.Navigator tabBar={(props) => <TabCapsule {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={MoviesScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** Three tabs, with every other screen pushed over them. */
export function Navigator(): ReactElement {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
        <Stack.Screen name="LineList" component={LineListScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="ReviewSummary" component={ReviewSummaryScreen} />
        {/* iOS would take a drag along the Player's slider for a swipe back. */}
        <Stack.Screen name="Player" component={PlayerScreen} options={{ fullScreenGestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
