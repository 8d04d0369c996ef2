import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { fontFamilies } from './typography';

/**
 * Loads Inter and the icon font. Returns true once loading has finished, also after a failure,
 * because the system font is a usable fallback.
 */
export function useInterFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.semiBold]: Inter_600SemiBold,
    [fontFamilies.bold]: Inter_700Bold,
    [fontFamilies.extraBold]: Inter_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
