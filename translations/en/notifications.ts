export const notifications = {
  allow: 'Allow',
  categories: {
    account: 'Account status',
    alert: 'Alerts',
    assignment: 'New tasks and operations',
    dispatch: 'Unanswered offers, backup requests, declines and leaving',
    message: 'Messages',
    stand_down: 'Cancellations and moved targets',
  },
  confirmStandDown: 'Understood',
  mandatoryHint:
    'These switches apply to this device. They never mute a cancellation or a moved target.',
  openSettings: 'Open settings',
  permission: {
    denied: 'Notifications are blocked in this device’s settings. You may miss a call-out.',
    undetermined: 'Allow notifications to see call-outs while the app is not on screen.',
    unsupported: 'This browser cannot show notifications. Keep the app on screen.',
  },
  showDetails: 'Confirm and view',
  soundBlocked: 'The browser blocks sound until you click or tap this page.',
  title: 'Notifications',
};
