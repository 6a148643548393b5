import type { TFunction } from 'i18next';
import type { z } from 'zod';

function translateTooSmall(t: TFunction, origin: string, minimum: number): string {
  if (origin === 'string') {
    return t('validation.tooShort', { minimum });
  }
  return t(origin === 'array' ? 'validation.tooFew' : 'validation.tooLow', { minimum });
}

function translateTooBig(t: TFunction, origin: string, maximum: number): string {
  if (origin === 'string') {
    return t('validation.tooLong', { maximum });
  }
  return t(origin === 'array' ? 'validation.tooMany' : 'validation.tooHigh', { maximum });
}

/** A zod error map. A message set in the schema itself takes precedence over it. */
export function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'invalid_value') {
    return t('validation.choiceRequired');
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    case 'too_big':
      return translateTooBig(t, issue.origin, Number(issue.maximum));
    case 'too_small':
      return translateTooSmall(t, issue.origin, Number(issue.minimum));
    default:
      return t('validation.invalid');
  }
}
