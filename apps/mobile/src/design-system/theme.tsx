import { createContext, use, useMemo, type ReactNode } from 'react';
import { SCREEN_COLORS, SHEET_COLORS, type Colors, type ColorScheme } from './colors.ts';

type Theme = { colorScheme: ColorScheme; colors: Colors };

const ThemeContext = createContext<Theme>({ colorScheme: 'dark', colors: SCREEN_COLORS.dark });

type ThemeProviderProps = { colorScheme: ColorScheme; isSheet?: boolean; children: ReactNode };

/** Capture, Teleprompter and First Cut nest one with `colorScheme="dark"` to stay dark. */
export function ThemeProvider({ colorScheme, isSheet = false, children }: ThemeProviderProps): ReactNode {
  const theme = useMemo(
    () => ({ colorScheme, colors: (isSheet ? SHEET_COLORS : SCREEN_COLORS)[colorScheme] }),
    [colorScheme, isSheet],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
