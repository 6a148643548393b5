import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  choiceRequired: 'Bir seçim yapın.',
  email: 'Geçerli bir e-posta adresi girin.',
  invalid: 'Bu değeri kontrol edin.',
  required: 'Bu alan zorunludur.',
  tooFew: 'En az {{minimum}} seçim yapın.',
  tooHigh: 'En fazla {{maximum}} girin.',
  tooLong: 'En fazla {{maximum}} karakter girin.',
  tooLow: 'En az {{minimum}} girin.',
  tooMany: 'En fazla {{maximum}} seçim yapın.',
  tooShort: 'En az {{minimum}} karakter girin.',
};
