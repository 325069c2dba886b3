import { colors, radii, sizes, space } from '@cratefold/theme';
import { Icon, Text, Touchable } from '@cratefold/ui';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Routes, TabRoutes } from './routes';

const TABS = {
  HomeTab: { label: 'Home', icon: 'home' },
  SearchTab: { label: 'Search', icon: 'search' },
  LibraryTab: { label: 'Library', icon: 'albums' },
  ProfileTab: { label: 'Profile', icon: 'person' },
} as const;

const SCREENS_WITHOUT_TABS: string[] = [
  'AddAlbums',
  'CollectionEditor',
  'DeleteAccount',
  'EditProfile',
  'ManualAdd',
  'OwnedItem',
  'ReviewEditor',
  'SaleReport',
  'Scan',
  'Speedrate',
] satisfies (keyof Routes)[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const current = state.routes[state.index];
  const screen = current && getFocusedRouteNameFromRoute(current);
  if (screen && SCREENS_WITHOUT_TABS.includes(screen)) return null;

  function open({ key, name }: { key: string; name: string }): void {
    // The open tab's stack hears this and goes back to its first screen.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== current?.key) navigation.navigate(name);
  }

  return (
    <BlurView
      tint="dark"
      intensity={40}
      style={[styles.bar, { bottom: Math.max(insets.bottom, space.md) }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route) => {
          const { label, icon } = TABS[route.name as keyof TabRoutes];
          const selected = route === current;
          const ink = selected ? 'accent' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={label}
              aria-selected={selected}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={22} color={ink} />
              <Text variant="caption" color={ink} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  tabs: { height: sizes.tabBar, flexDirection: 'row', backgroundColor: colors.veil },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
