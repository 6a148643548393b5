export const settings = {
  darkTheme: 'Dark',
  emergencyNotice:
    'Kerteriz never calls public emergency numbers. In an emergency, dial your local emergency number.',
  language: 'Language',
  lightTheme: 'Light',
  membersHint: 'Requests, roles and teams',
  sharing: 'Location sharing',
  sharingHint:
    'Only with your organization, and only during an operation or task that you accepted.',
  theme: 'Theme',
  unsent: 'Applied on this device. Not sent yet.',
};
