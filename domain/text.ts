/** Two lines of a map label, or one of a card's subtitle. */
const MAX_LABEL_LENGTH = 28;

/** Lower-cases without a locale. İ, I and ı all become i, whichever keyboard typed them. */
export function foldCase(text: string): string {
  return text.toLowerCase().replaceAll(/ı|i\u0307/g, 'i');
}

export function foldForSearch(text: string): string {
  return foldCase(text)
    .normalize('NFD')
    .replaceAll(/[\u0300-\u036F]/g, '');
}

/** True if every word of `query` occurs in `text`, ignoring case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldForSearch(text);
  return foldForSearch(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

/** `maxLength` counts code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** For a name or title that is shown in full elsewhere. */
export function truncateLabel(text: string): string {
  return truncateText(text, MAX_LABEL_LENGTH) === text
    ? text
    : `${truncateText(text, MAX_LABEL_LENGTH - 1).replace(/[\s,.]+$/, '')}…`;
}
