export const offers = {
  accept: 'Accept',
  consent: {
    operation: 'Accepting shares your position with your organization until this operation ends.',
    switchedOff: 'Location sharing is off. Accepting shares no position until you turn it on.',
    task: 'Accepting shares your position with your organization until this task ends.',
  },
  decline: 'Decline',
  declineOperation: 'Decline this operation?',
  declineTask: 'Decline this task?',
  newOperation: 'New operation · {{type}}',
  newTask: 'New task · {{type}}',
  queuePosition: '1 of {{offerCount}}',
  reason: 'Reason (optional)',
};
