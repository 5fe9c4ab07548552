import { DarkTheme, DefaultTheme } from '@react-navigation/native';

// Paper's own `base` comes from its hook, since importing a theme by name bundles all of Paper.
export function paperTheme(base, { colors, isDark }) {
  return {
    ...base,
    dark: isDark,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

export function navigationTheme({ colors, isDark }) {
  const base = isDark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
    },
  };
}
