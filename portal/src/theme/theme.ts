import { colorsTuple, createTheme, rem, type CSSVariablesResolver } from '@mantine/core';

import classes from './components.module.css';
import { colors, tones } from './tokens';

const FONT_FAMILY = '"Inter Variable", "Noto Sans Devanagari Variable", system-ui, sans-serif';
const OVERLAY_DEFAULTS = {
  overlayProps: { color: colors.text, backgroundOpacity: 0.45 },
  closeButtonProps: { 'aria-label': 'Close', size: 'lg' },
};
const FIELD_DEFAULTS = {
  defaultProps: { size: 'md', inputWrapperOrder: ['label', 'input', 'error', 'description'] },
};

export const theme = createTheme({
  black: colors.text,
  colors: { primary: colorsTuple(colors.primary), danger: colorsTuple(tones.danger.text) },
  primaryColor: 'primary',
  fontFamily: FONT_FAMILY,
  fontSizes: { xs: rem(12), sm: rem(14), md: rem(15), lg: rem(16), xl: rem(20) },
  lineHeights: { xs: '1.5', sm: '1.43', md: '1.47', lg: '1.44', xl: '1.35' },
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: rem(28), lineHeight: rem(34) },
      h2: { fontSize: rem(20), lineHeight: rem(27) },
      h3: { fontSize: rem(16), lineHeight: rem(23) },
    },
  },
  spacing: { xs: rem(8), sm: rem(12), md: rem(16), section: rem(18), lg: rem(20), xl: rem(32) },
  radius: { xs: rem(6), sm: rem(10), md: rem(14), lg: rem(20), xl: rem(999) },
  defaultRadius: 'sm',
  cursorType: 'pointer',
  respectReducedMotion: true,
  // Plain objects, because `Component.extend` would pull every component into the entry chunk.
  components: {
    Button: { defaultProps: { size: 'md' }, classNames: { root: classes.button } },
    Checkbox: { defaultProps: { radius: 4 }, classNames: { input: classes.checkbox } },
    Kbd: { defaultProps: { size: 'xs', bdrs: 4 } },
    Input: { classNames: { input: classes.input } },
    InputWrapper: {
      classNames: { label: classes.label, description: classes.hint, error: classes.hint },
    },
    TextInput: FIELD_DEFAULTS,
    PasswordInput: FIELD_DEFAULTS,
    Textarea: FIELD_DEFAULTS,
    Select: { defaultProps: { ...FIELD_DEFAULTS.defaultProps, comboboxProps: { shadow: 'md' } } },
    Modal: {
      defaultProps: { ...OVERLAY_DEFAULTS, centered: true, radius: 'lg', padding: 24 },
      classNames: {
        title: classes.dialogTitle,
        content: `${classes.dialogContent} fade-in`,
        overlay: 'fade-in',
      },
    },
    Drawer: { defaultProps: OVERLAY_DEFAULTS },
    DataList: { classNames: { item: classes.dataListItem } },
    Skeleton: { classNames: { root: classes.skeleton } },
  },
});

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {
    '--color-background': colors.background,
    '--color-card': colors.card,
    '--color-inset': colors.inset,
    '--color-card-border': colors.cardBorder,
    '--color-input-border': colors.inputBorder,
    '--color-accent': colors.accent,
    '--color-accent-tint': colors.accentTint,
    '--color-selected-row': colors.selectedRow,
  },
  light: {
    '--mantine-color-dimmed': colors.secondaryText,
    '--mantine-color-placeholder': colors.secondaryText,
    '--mantine-color-error': tones.danger.text,
    '--mantine-color-default-border': colors.buttonBorder,
    '--mantine-color-gray-3': colors.cardBorder,
    '--mantine-color-gray-6': colors.secondaryText,
    '--mantine-color-primary-filled-hover': colors.primaryHover,
    '--mantine-color-danger-filled-hover': colors.dangerHover,
  },
  dark: {},
});
