import { z } from 'zod';

import { emailSchema } from '@domain/auth';
import { createTextSchema } from '@domain/fields';

import { createI18n } from '..';
import { translateIssue } from '../validationMessages';

const { t } = createI18n('en');

test.each([
  ['This field is required.', createTextSchema(3, 5), '  '],
  ['Use at least 3 characters.', createTextSchema(3, 5), 'ab'],
  ['Use at most 5 characters.', createTextSchema(3, 5), 'abcdef'],
  ['Enter a valid email address.', emailSchema, 'elif@'],
  ['Choose an option.', z.enum(['fire']), undefined],
  ['Choose at least 1.', z.array(z.string()).min(1), []],
  ['Enter 10 or less.', z.number().max(10), 11],
])('reports "%s"', (expected, schema, input) => {
  const { error } = schema.safeParse(input, { error: (issue) => translateIssue(t, issue) });

  expect(error?.issues[0]?.message).toBe(expected);
});
