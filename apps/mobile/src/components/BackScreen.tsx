import { Screen, type ScreenProps } from '@cratefold/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

export function BackScreen(props: ScreenProps): ReactElement {
  const navigation = useNavigation();
  return <Screen onBack={() => navigation.goBack()} {...props} />;
}
