import type { formats as english } from '../en/formats';

export const formats: typeof english = {
  age: '{{duration}} önce',
  approximate: 'yaklaşık {{duration}}',
  days: '{{days}} gün',
  daysAndHours: '{{days}} gün {{hours}} sa',
  hours: '{{hours}} sa',
  hoursAndMinutes: '{{hours}} sa {{minutes}} dk',
  justNow: 'az önce',
  kilometers: '{{kilometers}} km',
  meters: '{{meters}} m',
  minutes: '{{minutes}} dk',
  seconds: '{{seconds}} sn',
  today: 'Bugün',
  yesterday: 'Dün',
};
