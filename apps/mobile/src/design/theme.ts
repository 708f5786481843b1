import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { raised: string; floating: string };
}

function createTheme(isDark: boolean, colors: Colors): Theme {
  return {
    isDark,
    colors,
    shadows: { raised: `0 1px 3px ${colors.shadow}`, floating: `0 6px 18px ${colors.shadow}` },
  };
}

const lightTheme = createTheme(false, lightColors);
const darkTheme = createTheme(true, darkColors);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Creates a hook that returns the styles of the active theme. `createStyles` runs once per theme. */
export function createThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = createStyles(lightTheme);
  const darkStyles = createStyles(darkTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
