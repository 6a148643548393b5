export const duty = {
  hint: 'Off duty, you are skipped when your team is paged. A dispatcher can still page you by name.',
  namedWarning_one: '{{name}} is off duty, and will be paged anyway.',
  namedWarning_other: '{{count}} people you chose are off duty, and will be paged anyway.',
  off: 'Off duty',
  offCount: '{{offDutyCount}} off duty',
  on: 'On duty',
  skipped_one: '{{name}} is off duty, and will be skipped.',
  skipped_other: '{{count}} team members are off duty, and will be skipped.',
};
