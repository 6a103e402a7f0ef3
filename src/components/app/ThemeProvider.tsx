import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import type { Theme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/common/useTheme';
import { createPaperTheme } from '@/utils/themeAdapters';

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
