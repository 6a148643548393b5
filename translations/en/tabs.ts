export const tabs = {
  map: 'Map',
  messages: 'Messages',
  reports: 'Reports',
  settings: 'Settings',
  tasks: 'Tasks',
};
