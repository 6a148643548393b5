import type { formats as english } from '../en/formats';

export const formats: typeof english = {
  age: '{{duration}} önce',
  approximate: 'yaklaşık {{duration}}',
  days: '{{days}}\u00A0gün',
  daysAndHours: '{{days}}\u00A0gün {{hours}}\u00A0sa',
  hours: '{{hours}}\u00A0sa',
  hoursAndMinutes: '{{hours}}\u00A0sa {{minutes}}\u00A0dk',
  justNow: 'az önce',
  kilometers: '{{kilometers}}\u00A0km',
  meters: '{{meters}}\u00A0m',
  minutes: '{{minutes}}\u00A0dk',
  seconds: '{{seconds}}\u00A0sn',
  today: 'Bugün',
  yesterday: 'Dün',
};
