import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/constants/tokens';

/** Returns true once loading has ended. After an error, text is drawn in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: IBMPlexSans_400Regular,
    [fontFamilies.medium]: IBMPlexSans_500Medium,
    [fontFamilies.semibold]: IBMPlexSans_600SemiBold,
    [fontFamilies.mono]: IBMPlexMono_400Regular,
    [fontFamilies.monoMedium]: IBMPlexMono_500Medium,
  });
  return isLoaded || error !== null;
}
