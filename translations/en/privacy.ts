export const privacy = {
  content: {
    text: 'A channel’s members, dispatchers and admins can read its messages. All active members see reports and their photos. They stay in your organization’s record with no time limit.',
    title: 'Messages and reports',
  },
  details: {
    text: 'Members see your name, role and team. Only admins see your email. These are kept on your organization’s server until you delete your account.',
    title: 'Your details',
  },
  hint: 'What is shared, and with whom',
  history: {
    text: 'Your organization’s dispatchers and admins can see it. It is deleted {{days}} days after your part in the operation or task ends, or when you delete your account.',
    title: 'Your position history',
  },
  map: {
    text: 'To draw the map, your device asks the map provider for the area on screen. The provider learns that area and your IP address, but no names, units or messages.',
    title: 'The map provider',
  },
  position: {
    text: 'Active members of your organization see it, only after you accept an operation or task, and only until it ends. During that time they also see your device’s battery, GPS and location permission state. You can switch sharing off in Settings at any time.',
    title: 'Your live position',
  },
  statement:
    'Your location and messages are used only to run this app. They never go to advertisers or data brokers.',
  title: 'Privacy',
};
