export const backup = {
  alreadyOpen: 'You already have an open request. This one asks for more people in addition.',
  assign: 'Assign',
  assignNearest: 'Assign nearest · {{eta}}',
  assignTitle: 'Assign backup',
  cancel: {
    action: 'Cancel request',
    dismiss: 'Keep request',
    message: 'Nobody else will be sent. Anyone already assigned keeps their task.',
    title: 'Cancel this backup request?',
  },
  fields: { count: 'People needed', note: 'Note (optional)' },
  forMember: 'Backup for {{name}}',
  position: {
    fix: '{{distance}} from the target at {{time}}',
    hint: 'Dispatchers get your position only if you are sharing it. Otherwise they get the task’s target.',
    target: 'No position shared: using the task’s target',
  },
  progress: '{{assigned}} of {{requested}} assigned',
  request: 'Request backup',
  requestShort: 'Backup',
  send: 'Send request',
  status: {
    assigned: 'Backup assigned',
    cancelled: 'Backup request cancelled',
    open: 'Backup request',
  },
  taskTitle: 'Backup: {{title}}',
};
