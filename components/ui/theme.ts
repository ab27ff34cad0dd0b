import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/lib/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Makes a hook that gives the styles for the theme in force. Each sheet is built once, when it is first wanted. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: { light?: Styles; dark?: Styles } = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.dark ? 'dark' : 'light'] ??= StyleSheet.create(build(theme)));
  };
}
