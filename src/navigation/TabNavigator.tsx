import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useViewer } from '../hooks/useViewer';
import { renderScreenLayout } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';
import { tabRoutes } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const SCREEN_OPTIONS = { headerShown: false };

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const isModerator = useViewer().role === 'moderator';
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}
    >
      {tabRoutes
        .filter(tab => isModerator || !tab.isModeratorOnly)
        .map(({ name, getComponent }) => (
          <Tab.Screen key={name} name={name} getComponent={getComponent} />
        ))}
    </Tab.Navigator>
  );
}
