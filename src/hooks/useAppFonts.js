// Each weight is imported by its own path; the package index would bundle every font file.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular';
import { RobotoMono_700Bold } from '@expo-google-fonts/roboto-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

const FONTS = {
  Inter_400Regular,
  Inter_700Bold,
  Inter_800ExtraBold,
  RobotoMono_400Regular,
  RobotoMono_700Bold,
  ...Ionicons.font,
};

/** Returns true once the fonts have loaded or failed. After a failure, text uses the system font. */
export function useAppFonts() {
  const [areLoaded, error] = useFonts(FONTS);
  return areLoaded || error !== null;
}
