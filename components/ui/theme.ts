import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '@/lib/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Makes a hook that gives the styles for the theme in force. Both sheets are built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
