import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Kerteriz',
  back: 'Geri',
  cancel: 'Vazgeç',
  clearSearch: 'Aramayı temizle',
  close: 'Kapat',
  decrease: 'Azalt',
  delete: 'Sil',
  edit: 'Düzenle',
  hidePassword: 'Şifreyi gizle',
  increase: 'Artır',
  loadFailed: 'Yüklenemedi',
  loading: 'Yükleniyor',
  renderFailed: 'Bu ekran gösterilemedi',
  renderFailedHint: 'Kerteriz çalışıyor ve bekleyen kayıtlarınızı göndermeye devam ediyor.',
  retry: 'Tekrar dene',
  save: 'Kaydet',
  search: 'Ara',
  showPassword: 'Şifreyi göster',
  unsent: 'Henüz gönderilmedi',
  formerMember: 'Eski üye',
};
