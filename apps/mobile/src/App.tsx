import { colors } from '@cratefold/theme';
import { ToastHost } from '@cratefold/ui';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SessionProvider } from '@/features/session';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext, type Services } from '@/services/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
            </ErrorBoundary>
            <ToastHost />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
