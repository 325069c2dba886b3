import type { AppLink } from '@cratefold/contracts';
import { showToast } from '@cratefold/ui';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { QueueOfferProvider } from '@/features/logs';
import { usePreferences } from '@/member';
import { isOnline } from '@/services/connection';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';
import { navigationTheme } from './theme';

const Tabs = createBottomTabNavigator<TabRoutes>();

interface MemberNavigatorProps {
  link: AppLink | null;
  onLinkOpened: () => void;
}

export function MemberNavigator({ link, onLinkOpened }: MemberNavigatorProps): ReactElement {
  const navigation = useNavigationContainerRef<TabRoutes>();
  const [isReady, setIsReady] = useState(false);
  const [firstTab] = useState<keyof TabRoutes>(() => (isOnline() ? 'HomeTab' : 'LibraryTab'));
  // Fetched now, so that no screen has to wait for them.
  usePreferences();

  useEffect(() => {
    if (!isReady || !link) return;
    onLinkOpened();
    if (link.to === 'signIn') showToast('You are already signed in');
    else navigation.navigate('LibraryTab', { screen: 'Collection', params: link, initial: false });
  }, [isReady, link, navigation, onLinkOpened]);

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <BottomSheetModalProvider>
        <QueueOfferProvider>
          <Tabs.Navigator
            initialRouteName={firstTab}
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
          >
            <Tabs.Screen name="HomeTab">{() => <TabStack first="Home" />}</Tabs.Screen>
            <Tabs.Screen name="SearchTab">{() => <TabStack first="Search" />}</Tabs.Screen>
            <Tabs.Screen name="LibraryTab">{() => <TabStack first="Library" />}</Tabs.Screen>
            <Tabs.Screen name="ProfileTab">{() => <TabStack first="MyProfile" />}</Tabs.Screen>
          </Tabs.Navigator>
        </QueueOfferProvider>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
