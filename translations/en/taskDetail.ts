export const taskDetail = {
  byRoad: '{{distance}} by road',
  cancel: {
    action: 'Cancel task',
    dismiss: 'Keep task',
    message: '“{{title}}” will end for its assignee. This cannot be undone.',
    title: 'Cancel this task?',
  },
  endReason: {
    left: 'The assignee left',
    offer_withdrawn: 'The offer was withdrawn',
    operation_closed: 'The operation was closed',
    suspended: 'The assignee’s account was suspended',
    task_cancelled: 'By a dispatcher',
  },
  leave: {
    action: 'Leave task',
    dismiss: 'Stay on task',
    message:
      '“{{title}}” will be cancelled, and dispatchers will see that you left. This cannot be undone.',
    title: 'Leave this task?',
  },
  noEta: {
    sharing_off: 'No ETA: sharing off',
    unknown: 'No ETA yet',
  },
  operation: 'Operation',
  radio: {
    action: 'Record status by radio',
    hint: 'Choose the status that you heard. The timeline will show that you entered it. This cannot be undone.',
    status: 'Status',
  },
  reassign: 'Reassign',
  reassignedFrom: 'Reassigned from',
  reassignedTo: 'Reassigned to',
  skipped: 'Skipped',
  stalePosition: 'Outdated: last position {{age}}',
  straightLine: '{{distance}} in a straight line',
  timeline: 'Status timeline',
  timelineOffered: 'Offered',
  title: 'Task',
};
