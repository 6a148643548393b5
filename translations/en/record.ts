export const record = {
  dispatchersOnly: 'For dispatchers only',
  dispatchersOnlyHint: 'Ask a dispatcher if you need this operation’s record.',
  noUnitTimes: 'No task has been accepted in this operation.',
  phases: {
    onScene: 'On scene',
    travel: 'Travel',
    turnout: 'Turnout',
  },
  showAll: 'Show all ({{rowCount}})',
  showFewer: 'Show fewer',
  title: 'Incident record',
  unitTimes: 'Times per unit',
  unitTimesHint:
    'Minutes and seconds. Turnout runs from the offer to en route. A dash means that a status was skipped or not reached.',
};
