import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { guestRoutes } from '../screens/Auth/routes';
import { memberRoutes } from './routes';
import { renderScreenLayout } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';
import type { StackParamList, StackRoute } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

const SCREEN_OPTIONS = {
  // Screens draw the kit's Header.
  headerShown: false,
  // An iPhone turns only on a screen that asks for it.
  orientation:
    Platform.OS === 'ios' && !Platform.isPad ? 'portrait_up' : 'default',
} as const;

const MEMBER_ROUTES: StackRoute[] = [
  { name: 'Tabs', getComponent: () => TabNavigator },
  ...memberRoutes,
];

const RouteStack = memo(function RouteStackContent({
  routes,
}: {
  routes: StackRoute[];
}): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
    >
      {routes.map(({ name, getComponent, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
});

export function GuestStack(): ReactElement {
  return <RouteStack routes={guestRoutes} />;
}

export function MemberStack(): ReactElement {
  return <RouteStack routes={MEMBER_ROUTES} />;
}
