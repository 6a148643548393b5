function splitName(fullName: string): string[] {
  return fullName.trim().split(/\s+/);
}

// The letter keeps its case: whether "i" becomes "I" or "İ" depends on the name's own language.
function getFirstLetter(word: string): string {
  return Array.from(word)[0] ?? '';
}

/** "Elif Nur Kaya" becomes "Elif K.". */
export function formatShortName(fullName: string): string {
  const [firstName = '', ...otherNames] = splitName(fullName);
  const lastName = otherNames.at(-1);
  return lastName === undefined ? firstName : `${firstName} ${getFirstLetter(lastName)}.`;
}

/** "Elif Nur Kaya" becomes "EK". */
export function getInitials(fullName: string): string {
  const [firstName = '', ...otherNames] = splitName(fullName);
  return getFirstLetter(firstName) + getFirstLetter(otherNames.at(-1) ?? '');
}
