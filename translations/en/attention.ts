export const attention = {
  button: 'Needs you: {{itemCount}}',
  empty: 'Nothing needs you',
  emptyHint: 'An SOS, an unanswered offer or a backup request appears here, most urgent first.',
  kinds: {
    backup: 'Backup request',
    declined_task: 'Task declined',
    hazard: 'In a hazard zone',
    lost_contact: 'Lost contact',
    roll_call: 'Roll call',
    sos: 'SOS',
    unanswered_offer: 'Offer not answered',
    unconfirmed_alert: 'Alert not confirmed',
    undelivered_offer: 'Offer not delivered',
  },
  offlineHint: 'Nothing was waiting at the last sync. Anything newer appears when you reconnect.',
  title: 'Needs you',
  unsyncedHint: 'This list has not loaded yet. It loads when you reconnect.',
};
