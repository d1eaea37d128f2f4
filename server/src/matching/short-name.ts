const TITLE = /^(นางสาว|น\.ส\.|พว\.|(นาย|นาง|คุณ|Mr\.?|Mrs\.?|Ms\.?|Miss)(?=\s))\s*/i;
// Thai writes these five vowels before the consonant that starts the syllable.
const INITIAL = /(?![เแโใไ])\p{L}/u;

/** Returns the first name and the last name's initial: `Kanya S.`, `กัญญา ศ.`. */
export function formatShortName(fullName: string): string {
  const [firstName = '', ...otherNames] = fullName.trim().replace(TITLE, '').split(/\s+/);
  const initial = otherNames.at(-1)?.match(INITIAL)?.[0];
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}
