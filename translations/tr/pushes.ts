import type { pushes as english } from '../en/pushes';

export const pushes: typeof english = {
  account: {
    active: { body: 'Artık Kerteriz’i kullanabilirsiniz.', title: 'Hesabınız onaylandı' },
    suspended: {
      body: 'Bitmemiş görevleriniz iptal edildi. Yöneticinize başvurun.',
      title: 'Hesabınız askıya alındı',
    },
  },
  alertTitle: { critical: 'Kritik uyarı', info: 'Uyarı · Bilgi', warning: 'Uyarı · Dikkat' },
  backup: {
    body: '{{title}} · Gereken personel: {{missingCount}}',
    title: '{{name}} destek istiyor',
  },
  dropout: {
    bodyWithReason: '{{title}} · Gerekçe: {{reason}}',
    declined: '{{name}} reddetti',
    left: '{{name}} ayrıldı',
  },
  messageTitle: 'Mesaj · {{channel}}',
  offerBody: '{{title}} · Öncelik {{priority}}',
  standDown: {
    accept_refused: {
      body: '“{{title}}” için kabulünüz kaydedilemedi. Sevk görevlisine danışmadan devam etmeyin.',
      title: 'Kabulünüz kaydedilmedi',
    },
    operation_closed: {
      body: '“{{title}}” kapatıldı. Müdahaleyi sonlandırın.',
      title: 'Operasyon kapatıldı',
    },
    target_moved: {
      body: '“{{title}}” için hedef değişti. Yeni konumu kontrol edin.',
      title: 'Hedef değişti',
    },
    task_cancelled: {
      body: '“{{title}}” iptal edildi. Göreve devam etmeyin.',
      title: 'Görev iptal edildi',
    },
    task_completed: {
      body: 'Sevk görevlisi “{{title}}” görevini tamamlandı olarak kaydetti. Konumunuz bu görev için artık paylaşılmıyor.',
      title: 'Görev telsiz bildirimiyle tamamlandı',
    },
  },
  testPage: { body: 'Bu yalnızca bir denemedir. Çağrı bu cihaza ulaştı.', title: 'Deneme çağrısı' },
};
