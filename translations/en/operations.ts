export const operations = {
  close: {
    action: 'Close operation',
    message:
      'Everyone stands down and stops sharing their position for this operation. It cannot be reopened.',
    tasks_one: 'This cancels {{count}} unfinished task.',
    tasks_other: 'This cancels {{count}} unfinished tasks.',
    tasks_zero: 'There are no unfinished tasks.',
    title: 'Close “{{title}}”?',
  },
  closed: 'Closed',
  closedSection: 'Closed operations',
  detailTitle: 'Operation',
  empty: 'No open operations',
  emptyDispatcherHint: 'Choose New to open one and page your teams.',
  emptyFieldHint: 'You will be asked when an operation needs you.',
  endings: { left: 'Left', took_part: 'Took part', unanswered: 'No answer' },
  historyFailed: 'Older entries could not be loaded.',
  leave: {
    action: 'Leave operation',
    message:
      'Position sharing stops, unless you have accepted something outside this operation. Your unfinished tasks in it are cancelled.',
    title: 'Leave this operation?',
  },
  loadOlder: 'Show older',
  new: 'New',
  notPaged: 'Nobody is paged until this operation has been sent.',
  opened: 'Opened by {{name}}\n{{time}}',
  people: {
    dispatcher: { empty: 'Nobody has been added.', title: 'People' },
    field: { empty: 'You have not been added to this operation.', title: 'Your answer' },
  },
  summary_one: '{{duration}} · {{count}} unit',
  summary_other: '{{duration}} · {{count}} units',
  tasks: {
    dispatcher: { empty: 'This operation has no tasks.', title: 'Tasks' },
    field: { empty: 'You have no tasks in this operation.', title: 'Your tasks' },
  },
  title: 'Operations',
};
