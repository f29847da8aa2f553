// One import per weight: a package's index would bundle every weight.
import { GeistMono_700Bold } from '@expo-google-fonts/geist-mono/700Bold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';

export const FONT_SOURCES = {
  Geist_400Regular,
  Geist_600SemiBold,
  Geist_700Bold,
  GeistMono_700Bold,
};
