import type { organization as english } from '../en/organization';

export const organization: typeof english = {
  hint: 'Davetler, açılış görünümü ve saat dilimi',
  homeView: {
    hint: 'Haritayı bölgenize kaydırıp yakınlaştırın. Devam eden olay yokken herkesin haritası burada açılır.',
    noMap: 'Açılış görünümünü, haritayı gösterebilen bir cihazda belirleyin.',
    save: 'Bu görünümü kullan',
    summary: 'Devam eden olay yokken gösterilir',
    title: 'Açılış görünümü',
    unset: 'Henüz belirlenmedi',
  },
  invite: {
    copied: 'Davet bağlantısı kopyalandı.',
    copy: 'Bağlantıyı kopyala',
    failed: 'İşlem başarısız oldu. Bağlantıyı seçip kendiniz kopyalayın.',
    hint: 'Personel bu kod veya bağlantıyla kaydolur. Her başvuruyu yine siz onaylarsınız.',
    message:
      'Kerteriz’de {{name}} kurumuna katılın. Kurum kodu: {{code}}\n\nUygulamada: {{appLink}}\nTarayıcıda: {{webLink}}',
    share: 'Daveti paylaş',
  },
  name: 'Kurum adı',
  rotation: {
    action: 'Kodu yenile',
    done: 'Kod yenilendi.',
    message:
      'Mevcut kod ve davet bağlantıları geçersiz olur. Üyeler ve bekleyen başvurular etkilenmez.',
    title: 'Kod yenilensin mi?',
  },
  saved: 'Değişiklik kaydedildi.',
  timeZone: {
    noMatches: 'Saat dilimi bulunamadı',
    noMatchesHint: 'En yakın büyük şehri deneyin.',
    search: 'Şehir ara',
    title: 'Saat dilimi',
  },
  title: 'Kurum',
};
