export { SignUpContext, useSignUpFlow } from './hooks/useSignUpFlow';
export { ChooseHandleScreen } from './screens/ChooseHandleScreen';
export { ConnectingScreen } from './screens/ConnectingScreen';
export { OpeningLinkScreen } from './screens/OpeningLinkScreen';
export { ResetPasswordScreen, SignInByLinkScreen } from './screens/SendMailScreens';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
