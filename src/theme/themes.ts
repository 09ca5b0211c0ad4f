import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {createTheme} from '@rneui/themed';
import {create} from 'twrnc';
import {
  contentWidths,
  fonts,
  palettes,
  radii,
  type ColorScheme,
} from './tokens';

function toPixelValues(values: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, `${value}px`]),
  );
}

function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = palettes[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
    // Each weight is a separate font file, so no weight is synthesized.
    fonts: {
      regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
      medium: {fontFamily: fonts.semibold, fontWeight: 'normal'},
      bold: {fontFamily: fonts.bold, fontWeight: 'normal'},
      heavy: {fontFamily: fonts.extrabold, fontWeight: 'normal'},
    },
  };
}

function createElementsTheme(scheme: ColorScheme) {
  const colors = palettes[scheme];
  return createTheme({
    mode: scheme,
    [`${scheme}Colors`]: {
      primary: colors.primary,
      background: colors.background,
      white: colors.card,
      black: colors.text,
      grey4: colors.border,
      divider: colors.border,
      disabled: colors.neutralSurface,
      success: colors.successText,
      warning: colors.warningText,
      error: colors.dangerText,
    },
    components: {
      Button: {radius: radii.button},
      Divider: {width: 1, color: colors.border},
    },
  });
}

function createAppTheme(scheme: ColorScheme) {
  return {
    scheme,
    colors: palettes[scheme],
    tw: create({
      theme: {
        colors: palettes[scheme],
        extend: {
          borderRadius: toPixelValues(radii),
          maxWidth: toPixelValues(contentWidths),
        },
      },
    }),
    navigationTheme: createNavigationTheme(scheme),
    elementsTheme: createElementsTheme(scheme),
  };
}

export const themes = {
  light: createAppTheme('light'),
  dark: createAppTheme('dark'),
};
