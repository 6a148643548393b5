import type { dispatch as english } from '../en/dispatch';

export const dispatch: typeof english = {
  addPeople: 'Personel ekle',
  choosePeople: 'Personel seç',
  editOperation: 'Operasyonu düzenle',
  editTask: 'Görevi düzenle',
  fields: {
    address: 'Adres (isteğe bağlı)',
    description: 'Açıklama (isteğe bağlı)',
    operation: 'Operasyon (isteğe bağlı)',
    priority: 'Öncelik',
    title: 'Başlık',
    type: 'Tür',
  },
  forbidden: 'Bu işlem için yetkiniz yok',
  forbiddenHint:
    'Bunu yalnızca sevk görevlileri ve yöneticiler yapabilir. Yetki için yöneticinize başvurun.',
  incomplete: 'Yukarıdaki işaretli alanları kontrol edin.',
  newOperation: 'Yeni operasyon',
  newTask: 'Yeni görev',
  noOperation: 'Operasyon dışı',
  page_one: '{{count}} kişiyi çağır',
  page_other: '{{count}} kişiyi çağır',
  priorities: { level1: '1 · Yüksek', level2: '2 · Orta', level3: '3 · Düşük' },
  reassignTask: 'Görevi yeniden ata',
  selectionRequired: 'Çağrılacak personeli seçin',
  send_one: 'Gönder',
  send_other: '{{count}} kişiye gönder',
  skip: {
    action: 'Kimseyi çağırmadan aç',
    confirm: 'Operasyonu aç',
    message: 'Kimseye çağrı gitmeyecek. Daha sonra personel ve görev ekleyebilirsiniz.',
    title: 'Kimse çağrılmadan açılsın mı?',
  },
  targetRequired: 'Hedefi haritadan seçin.',
};
