const TITLE_PATTERN =
  /^(mr|mrs|ms|miss|dr|khun|grandma|grandpa|aunt|uncle|นาย|นาง|นางสาว|คุณ|(คุณ)?(ปู่|ย่า|ตา|ยาย|ลุง|ป้า|น้า|อา|พ่อ|แม่))$|\.$/i;

function getGivenName(name: string): string {
  const words = name.split(/\s+/);
  return words.slice(0, TITLE_PATTERN.test(words[0] ?? '') ? 2 : 1).join(' ');
}

/** Drops the surname of `name`, unless that makes it equal to another of `allNames`. */
export function getShortName(name: string, allNames: string[]): string {
  const givenName = getGivenName(name);
  const isShared = allNames.filter(other => getGivenName(other) === givenName).length > 1;
  return isShared ? name : givenName;
}

/** Returns true for a name in Thai script that does not start with a title. */
export function needsThaiTitle(name: string): boolean {
  return /^[ก-ไ]/.test(name) && !/^(คุณ|นาย|นาง)|\./.test(name);
}
