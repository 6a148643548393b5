export const paging = {
  deliveredCount: 'Delivered to {{deliveredCount}} of {{offerCount}}',
  dismiss: {
    action: 'Dismiss',
    message: 'Nobody else will be sent to “{{title}}”. It moves to the finished tasks.',
    title: 'Dismiss this task?',
  },
  mail: {
    subject: 'Kerteriz: {{heading}}',
    text: '{{organization}} is paging you, but the page has not reached your device.\n\n{{heading}} · Priority {{priority}}\n\nOpen Kerteriz to see the details and answer, or contact your dispatcher.',
  },
  notDelivered: 'Not delivered yet',
  overdue_one: '{{name}} · {{title}}',
  overdue_other: '{{count}} people · {{title}}',
  pageAgain: 'Page again',
  pagedAgain: 'Paged again {{age}}',
  progress: {
    delivered: {
      browser: 'delivered to browser',
      phone: 'delivered to phone',
      unknown: 'delivered',
    },
    seen: { browser: 'seen in browser', phone: 'seen on phone', unknown: 'seen' },
    sent: 'sent',
  },
  withdraw: {
    action: 'Withdraw',
    message_one: '{{name}} will no longer be paged for “{{title}}”. You can page them again later.',
    message_other:
      'The {{count}} people who have not answered will no longer be paged for “{{title}}”. You can page them again later.',
    title: 'Withdraw the offer?',
  },
};
