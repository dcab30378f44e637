import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';

import { FONT_FAMILIES } from './tokens';

/** The bundled font files, keyed by family name. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Geist_400Regular,
  [FONT_FAMILIES.medium]: Geist_500Medium,
  [FONT_FAMILIES.semibold]: Geist_600SemiBold,
  [FONT_FAMILIES.bold]: Geist_700Bold,
  [FONT_FAMILIES.mono]: GeistMono_500Medium,
};
