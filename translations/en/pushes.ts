export const pushes = {
  account: {
    active: { body: 'You can now use Kerteriz.', title: 'Account approved' },
    suspended: {
      body: 'Your unfinished tasks are cancelled. Contact your admin.',
      title: 'Account suspended',
    },
  },
  alertTitle: { critical: 'Critical alert', info: 'Alert · Info', warning: 'Alert · Warning' },
  backup: { body: '{{title}} · People needed: {{missingCount}}', title: '{{name}} needs backup' },
  dropout: {
    bodyWithReason: '{{title}} · Reason: {{reason}}',
    declined: '{{name}} declined',
    left: '{{name}} left',
  },
  messageTitle: 'Message · {{channel}}',
  offerBody: '{{title}} · Priority {{priority}}',
  standDown: {
    accept_refused: {
      body: 'Your acceptance of “{{title}}” did not go through. Do not proceed before checking with your dispatcher.',
      title: 'Acceptance not recorded',
    },
    operation_closed: { body: '“{{title}}” was closed. Stand down.', title: 'Operation closed' },
    target_moved: {
      body: 'The target of “{{title}}” has moved. Check the new location.',
      title: 'Target moved',
    },
    task_cancelled: { body: '“{{title}}” was cancelled. Stand down.', title: 'Task cancelled' },
    task_completed: {
      body: 'A dispatcher recorded “{{title}}” as completed. Your position is no longer shared for it.',
      title: 'Task completed by radio',
    },
  },
  testPage: { body: 'This is only a test. It reached this device.', title: 'Test page' },
};
