import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Icon } from 'phosphor-react-native';
import type { ComponentType } from 'react';

type TabName =
  'Home' | 'Videos' | 'Kals' | 'Stash' | 'Moderation' | 'MyProfile';
export type TabParamList = Record<TabName, undefined>;

/** Parameters by route name. Each area adds its routes from its `routes.ts`, by declaration merging. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

export type RouteName = keyof RouteParams;
export type StackParamList = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type StackRoute = {
  [Name in RouteName]: {
    name: Name;
    /** A function, so that Metro's inline requires load the screen when it first opens. */
    getComponent: () => ComponentType<ScreenProps<Name>>;
    /** The link pattern after `woolgather://`, such as `projects/:projectId`. */
    path?: string;
    options?: NativeStackNavigationOptions;
  };
}[RouteName];

export interface TabRoute {
  name: TabName;
  getComponent: () => ComponentType;
  path: string;
  icon: Icon;
  getLabel: () => string;
  isModeratorOnly?: boolean;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
