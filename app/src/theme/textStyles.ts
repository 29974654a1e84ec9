import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { Platform } from 'react-native';

export const FONT_FILES = { Montserrat_600SemiBold, Outfit_400Regular, Poppins_700Bold };

const face = (family: keyof typeof FONT_FILES) => (fontSize: number, lineHeight: number) => ({
  // A page shows its text before the font has arrived.
  fontFamily: Platform.OS === 'web' ? `${family}, sans-serif` : family,
  fontSize,
  lineHeight,
});
const display = face('Poppins_700Bold');
const strong = face('Montserrat_600SemiBold');
const plain = face('Outfit_400Regular');

export const textStyles = {
  figure: display(40, 50),
  title: display(22, 30),
  heading: strong(18, 24),
  subheading: strong(15, 21),
  label: strong(13, 18),
  body: plain(16, 22),
  small: plain(14, 20),
  caption: plain(12, 17),
};
export type TextVariant = keyof typeof textStyles;
