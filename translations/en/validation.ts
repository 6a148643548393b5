export const validation = {
  choiceRequired: 'Choose an option.',
  email: 'Enter a valid email address.',
  invalid: 'Check this value.',
  required: 'This field is required.',
  tooFew: 'Choose at least {{minimum}}.',
  tooHigh: 'Enter {{maximum}} or less.',
  tooLong: 'Use at most {{maximum}} characters.',
  tooLow: 'Enter {{minimum}} or more.',
  tooMany: 'Choose at most {{maximum}}.',
  tooShort: 'Use at least {{minimum}} characters.',
};
