export const hazards = {
  acknowledge: 'Acknowledge',
  entry: {
    body: '{{label}} · entered at {{time}}',
    endedBody: '{{label}} · entered at {{time}}. They have since left it or stopped sharing.',
    title: '{{name}} entered a hazard zone',
  },
  inside: 'You are in or next to a hazard zone: {{label}}',
  switchHint: 'Sounds an alarm for sharing members who enter, and tells dispatchers',
  warning: {
    body: 'You have entered “{{label}}”. Leave it unless you were sent in.',
    confirm: 'Understood',
    title: 'Hazard zone',
  },
};
