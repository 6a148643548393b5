/** English and Turkish initials. */
const SIGN_BY_HEMISPHERE: Record<'lat' | 'lng', Record<string, number>> = {
  lat: { G: -1, K: 1, N: 1, S: -1 },
  lng: { B: -1, D: 1, E: 1, W: -1 },
};

/** Stricter than `parseFloat`, which reads "37,2" as 37, and than `Number`, which reads "" as 0. */
export function isDecimalNumber(text: string): boolean {
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(text);
}

/** Reads a spreadsheet cell of decimal degrees, such as "-37,21" or "37.21° K". Returns NaN otherwise. */
export function parseDegreesCell(cell: string, axis: 'lat' | 'lng'): number {
  // A leading apostrophe is how a spreadsheet marks a number as text.
  const text = cell.replace(/^'/, '').replace(/^[–−]/, '-').replace(',', '.').toUpperCase();
  const hemisphereSign = SIGN_BY_HEMISPHERE[axis][text.slice(-1)];
  const hasHemisphere = hemisphereSign !== undefined;
  const numberText = (hasHemisphere ? text.slice(0, -1) : text).trim().replace(/°$/, '').trim();
  const hasTwoSigns = hasHemisphere && /^[+-]/.test(numberText);
  return isDecimalNumber(numberText) && !hasTwoSigns
    ? Number(numberText) * (hemisphereSign ?? 1)
    : NaN;
}
