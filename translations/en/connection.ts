export const connection = {
  connecting: 'Connecting — last sync {{time}}',
  needsDecision_one: '{{count}} item was not sent',
  needsDecision_other: '{{count}} items were not sent',
  notSynced: 'This screen will load when the connection returns.',
  offline: 'Offline — last sync {{time}}',
  offlineWithoutSync: 'Offline — not synced yet',
  review: 'Review',
  sendingDelayed: 'Sending is delayed',
  waiting: '{{itemCount}} waiting',
};
