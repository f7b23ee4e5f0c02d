import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { FONTS } from './tokens';

/** True once the fonts have loaded or failed: the app is still of use in the system's typeface. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.regular]: Inter_400Regular,
    [FONTS.medium]: Inter_500Medium,
    [FONTS.semibold]: Inter_600SemiBold,
    [FONTS.bold]: Inter_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return loaded || error !== null;
}
