const REPEATED = /^(.+?)\1+$/su;
const DECORATION = /[\d\p{P}\p{S}]+$/u;
/** What French keyboards and this app's name suggest, which the list lacks. */
const LOCAL_FAVOURITES = ['motdepasse', 'azertyuiop', 'azertyuiopqsdfghjklm', 'releve', 'relève'];

/** On the common list, also when repeated or followed by digits and signs to reach the length. */
export async function isCommonPassword(password: string) {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const typed = password.toLowerCase();
  const unit = REPEATED.exec(typed)?.[1] ?? typed;
  const isListed = (text: string) =>
    LOCAL_FAVOURITES.includes(text) || dictionary['passwords-common'].includes(text);
  const isCounting = '0123456789'.repeat(3).includes(typed);
  return unit.length < 6 || isCounting || [typed, unit, typed.replace(DECORATION, '')].some(isListed);
}
