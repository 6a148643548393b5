export const contact = {
  battery: 'Battery {{percent}}%',
  batteryCharging: 'Battery {{percent}}%, charging',
  gps: {
    inaccurate: 'Weak GPS',
    off: 'GPS not in use',
    ok: 'Good GPS',
    searching: 'Searching for GPS',
    storage_full: 'Device storage full',
    unavailable: 'No GPS signal',
  },
  inContact: 'contact {{age}}',
  lastContact: 'Last contact {{time}} · {{age}}',
  lost: 'No contact',
  lostBody: 'Their device has sent nothing for {{minuteCount}} minutes. Try the radio.',
  lostTitle: 'No contact with {{name}}',
  none: 'No contact since sharing began',
  permission: {
    background: 'Location allowed',
    denied: 'Location not allowed',
    foreground: 'Location allowed only while the app is open',
    undetermined: 'Location not allowed yet',
  },
};
