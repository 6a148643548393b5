export const account = {
  deletion: {
    action: 'Delete account',
    confirm: 'Delete permanently',
    done: 'Your account was deleted.',
    message:
      'Your name, email and position history are erased, your unfinished tasks are cancelled, and anything unsent is lost. Messages and reports you sent stay in the record under “Former member”. This cannot be undone.',
    title: 'Delete your account?',
  },
  hint: 'Password and account deletion',
  mail: {
    subject: 'Your Kerteriz sign-in code',
    text: 'Your sign-in code is {{code}}\n\nEnter it in Kerteriz within {{minutes}} minutes to set a new password. It works once. Do not share it with anyone.\n\nIf you did not ask for it, ignore this email. Your password has not changed.',
  },
  password: {
    change: 'Change password',
    changed: 'Your password was changed.',
    current: 'Current password',
    hint: 'Your other devices will be signed out.',
    new: 'New password',
  },
  recovery: {
    back: 'Back to sign-in',
    code: 'Sign-in code',
    codeHint:
      '{{length}} digits. Only the newest code works, and at most {{limit}} are sent in an hour.',
    forgot: 'Forgot password',
    hint: 'We will email you a code with which you can set a new password.',
    requestAgain: 'Ask for a new code',
    send: 'Send code',
    sent: 'If {{email}} has an account, a code is on its way. It is valid for {{minutes}} minutes.',
    submit: 'Save and sign in',
  },
  title: 'Account',
};
