import type { attention as english } from '../en/attention';

export const attention: typeof english = {
  button: 'Sizi bekleyenler: {{itemCount}}',
  empty: 'Sizi bekleyen bir şey yok',
  emptyHint:
    'SOS, yanıtsız çağrılar ve destek talepleri, en acili başta olmak üzere burada görünür.',
  kinds: {
    backup: 'Destek talebi',
    declined_task: 'Görev reddedildi',
    hazard: 'Tehlike bölgesinde',
    lost_contact: 'İrtibat kesildi',
    roll_call: 'Yoklama',
    sos: 'SOS',
    unanswered_offer: 'Çağrı yanıtlanmadı',
    unconfirmed_alert: 'Uyarı onaylanmadı',
    undelivered_offer: 'Çağrı iletilemedi',
  },
  offlineHint: 'Son eşitlemede bekleyen bir şey yoktu. Yenileri, bağlantı gelince görünür.',
  title: 'Sizi bekleyenler',
  unsyncedHint: 'Bu liste henüz yüklenmedi. Bağlantı kurulunca yüklenir.',
};
