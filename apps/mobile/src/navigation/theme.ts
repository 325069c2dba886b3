import { colors } from '@cratefold/theme';
import { DarkTheme, type Theme } from '@react-navigation/native';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    card: colors.page,
    primary: colors.accent,
  },
};
