import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './tokens';

export type ThemePreference = ColorScheme | 'system';

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1 bg-background" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}
