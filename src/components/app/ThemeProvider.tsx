import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { createPaperTheme } from '@/constants/libraryThemes';
import type { Theme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/common/useTheme';

export function ThemeProvider({
  theme,
  children,
}: PropsWithChildren<{ theme: Theme }>): ReactElement {
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
