import { IBMPlexSansArabic_300Light } from '@expo-google-fonts/ibm-plex-sans-arabic/300Light';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { PlusJakartaSans_200ExtraLight } from '@expo-google-fonts/plus-jakarta-sans/200ExtraLight';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

import type { FontWeight, Script } from './typography';

export const FONT_ASSETS: Record<`${Script}-${FontWeight}`, number> = {
  'latin-thin': PlusJakartaSans_200ExtraLight,
  'latin-regular': PlusJakartaSans_400Regular,
  'latin-medium': PlusJakartaSans_500Medium,
  'latin-semibold': PlusJakartaSans_600SemiBold,
  'latin-bold': PlusJakartaSans_700Bold,
  'arabic-thin': IBMPlexSansArabic_300Light,
  'arabic-regular': IBMPlexSansArabic_400Regular,
  'arabic-medium': IBMPlexSansArabic_500Medium,
  'arabic-semibold': IBMPlexSansArabic_600SemiBold,
  'arabic-bold': IBMPlexSansArabic_700Bold,
};
