import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_700Bold } from '@expo-google-fonts/fira-sans/700Bold';
import { Tinos_700Bold } from '@expo-google-fonts/tinos/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { FONTS } from './metrics';

export const FONT_FILES = {
  [FONTS.heading]: Tinos_700Bold,
  [FONTS.text]: FiraSans_400Regular,
  [FONTS.bold]: FiraSans_700Bold,
  ...MaterialCommunityIcons.font,
};
