import type { ContentText } from 'pdfmake/interfaces';

type TextOptions = Omit<ContentText, 'text'>;

/** The "fi" ligature has no dot, so it reads as "fı" in Turkish. No ligature spans two fragments. */
const LIGATURE_BOUNDARY_PATTERN = /(?<=f)(?=i)/;

/** Keeps the line breaks of `text`. */
export function buildMultilineText(text: string, options: TextOptions = {}): ContentText {
  return { ...options, text: text.split(LIGATURE_BOUNDARY_PATTERN) };
}

/** For titles, names and table cells, which line breaks would stretch over pages. */
export function buildText(text: string, options: TextOptions = {}): ContentText {
  return buildMultilineText(text.replaceAll(/[\s\p{Cc}]+/gu, ' '), options);
}
