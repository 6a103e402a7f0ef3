import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

import { useStores } from './useRuntime';

/** The system's appearance, unless Settings overrides it. */
export function useAppTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = useStore(useStores().preferences, (state) => state.appearance);

  // Native views, such as the share sheet and scroll indicators, follow the window's appearance.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
}
