// A no-break space keeps a number on the same line as its unit.
export const formats = {
  age: '{{duration}} ago',
  approximate: 'approx. {{duration}}',
  days: '{{days}}\u00A0d',
  daysAndHours: '{{days}}\u00A0d {{hours}}\u00A0h',
  hours: '{{hours}}\u00A0h',
  hoursAndMinutes: '{{hours}}\u00A0h {{minutes}}\u00A0min',
  justNow: 'just now',
  kilometers: '{{kilometers}}\u00A0km',
  meters: '{{meters}}\u00A0m',
  minutes: '{{minutes}}\u00A0min',
  seconds: '{{seconds}}\u00A0s',
  today: 'Today',
  yesterday: 'Yesterday',
};
