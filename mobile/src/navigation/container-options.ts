import { DarkTheme, type DocumentTitleOptions, type Theme } from '@react-navigation/native';
import { colors } from '@/constants/theme';
import { joinDetails } from '@/lib/text';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
};

export const DOCUMENT_TITLE_OPTIONS: DocumentTitleOptions = {
  formatter: (options) => joinDetails(options?.title, 'Baylight'),
};
