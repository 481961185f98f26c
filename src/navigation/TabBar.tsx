import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { tabRoutes } from './tabs';
import type { TabRoute } from './types';

// Six labels must fit across 320 dp.
const MAX_FONT_SCALE = 1.2;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: TabRoute;
  routeKey: string;
  isSelected: boolean;
}

const TabButton = memo(function TabButtonContent({
  tab,
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const tone = isSelected ? 'ink' : 'soft';

  function handlePress(): void {
    // useScrollToTop listens for this event.
    const event = navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(tab.name);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.tab}
    >
      {isSelected && <View className="absolute -top-px h-0.5 w-6 bg-ink" />}
      <Icon
        icon={tab.icon}
        size={24}
        tone={tone}
        weight={isSelected ? 'fill' : 'regular'}
      />
      <Text
        variant="micro"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {tab.getLabel()}
      </Text>
    </Touchable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View
      className="border-t border-line bg-page"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tab={tabRoutes.find(tab => tab.name === route.name)!}
            isSelected={index === state.index}
            routeKey={route.key}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    height: 60,
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
