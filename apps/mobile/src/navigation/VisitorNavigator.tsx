import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import {
  ResetPasswordScreen,
  SignInByLinkScreen,
  SignInScreen,
  SignUpScreen,
} from '@/features/auth';

import type { VisitorRoutes } from './routes';
import { navigationTheme } from './theme';

const Stack = createNativeStackNavigator<VisitorRoutes>();

export function VisitorNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="SignInByLink" component={SignInByLinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
