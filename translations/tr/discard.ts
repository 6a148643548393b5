import type { discard as english } from '../en/discard';

export const discard: typeof english = {
  cancel: 'Düzenlemeye devam et',
  confirm: 'Kaydetmeden çık',
  message: 'Girdiğiniz bilgiler kaydedilmedi.',
  title: 'Kaydetmeden çıkıyor musunuz?',
};
