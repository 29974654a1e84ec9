import { loadAsync } from 'expo-font';
import { FONT_FILES } from './textStyles';

export const loadFonts = () => loadAsync(FONT_FILES);
