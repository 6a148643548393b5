export const taskList = {
  empty: 'No tasks',
  emptyHint: {
    dispatcher: 'Use New task to send someone to an incident.',
    field: 'When a dispatcher gives you a task, you will be asked to accept it.',
    filtered: 'Choose another filter to see other tasks.',
  },
  filter: 'Filter by status',
  finished: 'Finished',
  newTask: 'New task',
  open: 'Open',
  operations: 'Operations',
};
