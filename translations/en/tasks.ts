export const tasks = {
  complete: {
    action: 'Complete task',
    dismiss: 'Not yet',
    message: '“{{title}}” will be marked as completed. This cannot be undone.',
    title: 'Complete this task?',
  },
  eta: {
    current: 'ETA {{duration}}',
    sharing_off: 'sharing off',
    stale: 'outdated ETA {{duration}}',
    unknown: 'no ETA yet',
  },
};
