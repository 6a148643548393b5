import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  allow: 'İzin ver',
  categories: {
    account: 'Hesap durumu',
    alert: 'Uyarılar',
    assignment: 'Yeni görev ve operasyonlar',
    dispatch: 'Yanıtsız çağrılar, destek talepleri, ret ve ayrılmalar',
    message: 'Mesajlar',
    stand_down: 'İptaller ve hedef değişiklikleri',
  },
  confirmStandDown: 'Anlaşıldı',
  mandatoryHint:
    'Bu ayarlar bu cihaz için geçerlidir. İptalleri ve hedef değişikliklerini sessize almaz.',
  openSettings: 'Ayarları aç',
  permission: {
    denied: 'Bildirimler bu cihazın ayarlarında engellenmiş. Bir çağrıyı kaçırabilirsiniz.',
    undetermined: 'Uygulama ekranda değilken çağrıları görmek için bildirimlere izin verin.',
    unsupported: 'Bu tarayıcı bildirim gösteremiyor. Uygulamayı ekranda tutun.',
  },
  showDetails: 'Onayla ve görüntüle',
  soundBlocked: 'Siz bu sayfaya tıklayana veya dokunana kadar tarayıcı sesi engelliyor.',
  title: 'Bildirimler',
};
