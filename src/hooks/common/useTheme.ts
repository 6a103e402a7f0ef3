import { createContext, use, useMemo } from 'react';

import { lightTheme, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Declare `createStyles` at module scope, so that it runs only when the theme changes. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
