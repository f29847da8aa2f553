// One import per weight: a package's index would bundle every weight.
import { GeistMono_700Bold } from '@expo-google-fonts/geist-mono/700Bold';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { FontDisplay } from 'expo-font';

export const FONT_SOURCES = {
  Geist_400Regular: { uri: Geist_400Regular, display: FontDisplay.SWAP },
  Geist_600SemiBold: { uri: Geist_600SemiBold, display: FontDisplay.SWAP },
  Geist_700Bold: { uri: Geist_700Bold, display: FontDisplay.SWAP },
  GeistMono_700Bold: { uri: GeistMono_700Bold, display: FontDisplay.SWAP },
};
