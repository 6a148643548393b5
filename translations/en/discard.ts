export const discard = {
  cancel: 'Keep editing',
  confirm: 'Discard',
  message: 'What you entered has not been saved.',
  title: 'Discard your changes?',
};
