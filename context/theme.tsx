import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colors, type Scheme } from '@/constants/theme';
import { write } from '@/services/key-value-store';
import { storage } from '@/services/storage';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const KEY = 'theme';

interface Theme {
  scheme: Scheme;
  colors: Colors;
  choice: ThemeChoice;
  choose(choice: ThemeChoice): Promise<void>;
}

const ThemeContext = createContext<Theme>({
  scheme: 'dark',
  colors: palettes.dark,
  choice: 'dark',
  choose: async () => {},
});

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const [choice, setChoice] = useState<ThemeChoice>('dark');

  useEffect(() => {
    storage.read(KEY).then(
      (entries) => setChoice(THEME_CHOICES.find((known) => known === entries.get(KEY)) ?? 'dark'),
      () => setChoice('dark'),
    );
  }, []);

  async function choose(next: ThemeChoice): Promise<void> {
    setChoice(next);
    await write(storage, [[KEY, next]]);
  }

  const scheme = choice === 'system' ? system : choice;
  return <ThemeContext value={{ scheme, colors: palettes[scheme], choice, choose }}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);

/** Gives a hook for styles that depend on the colours. Each scheme's sheet is made once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useTheme().scheme);
  };
}
