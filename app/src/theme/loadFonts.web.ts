import montserrat from '@fontsource/montserrat/files/montserrat-latin-600-normal.woff2';
import outfit from '@fontsource/outfit/files/outfit-latin-400-normal.woff2';
import poppins from '@fontsource/poppins/files/poppins-latin-700-normal.woff2';
import { FONT_FILES } from './textStyles';

const LATIN_SUBSETS = [
  ['Montserrat_600SemiBold', montserrat],
  ['Outfit_400Regular', outfit],
  ['Poppins_700Bold', poppins],
] as const;

/** A whole font is fetched only to show one of these, as in a Polish or Vietnamese name. */
const BEYOND_SUBSET = 'U+100-151, U+154-1FFF';

/** Does not wait: text shows in the system's font until its own arrives. */
export function loadFonts() {
  for (const [family, subset] of LATIN_SUBSETS) {
    const latin = new FontFace(family, `url(${subset})`, { display: 'swap' });
    document.fonts.add(
      new FontFace(family, `url(${FONT_FILES[family]})`, { display: 'swap', unicodeRange: BEYOND_SUBSET }),
    );
    document.fonts.add(latin);
    latin.load().catch(() => undefined);
  }
  return Promise.resolve();
}
