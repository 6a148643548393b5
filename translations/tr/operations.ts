import type { operations as english } from '../en/operations';

export const operations: typeof english = {
  close: {
    action: 'Operasyonu kapat',
    message:
      'Herkesin bu operasyona katılımı ve konum paylaşımı sona erer. Operasyon yeniden açılamaz.',
    tasks_one: 'Bitmemiş {{count}} görev iptal edilir.',
    tasks_other: 'Bitmemiş {{count}} görev iptal edilir.',
    tasks_zero: 'Bitmemiş görev yok.',
    title: '“{{title}}” kapatılsın mı?',
  },
  closed: 'Kapatıldı',
  closedSection: 'Kapatılan operasyonlar',
  detailTitle: 'Operasyon',
  empty: 'Açık operasyon yok',
  emptyDispatcherHint: 'Operasyon açıp ekiplerinizi çağırmak için Yeni’yi seçin.',
  emptyFieldHint: 'Bir operasyonda size ihtiyaç olduğunda çağrılırsınız.',
  endings: { left: 'Ayrıldı', took_part: 'Katıldı', unanswered: 'Yanıt vermedi' },
  historyFailed: 'Eski kayıtlar yüklenemedi.',
  leave: {
    action: 'Operasyondan ayrıl',
    message:
      'Bu operasyon dışında kabul ettiğiniz bir çağrı yoksa konum paylaşımı durur. Buradaki bitmemiş görevleriniz iptal edilir.',
    title: 'Operasyondan ayrılıyor musunuz?',
  },
  loadOlder: 'Daha eskileri göster',
  new: 'Yeni',
  notPaged: 'Bu operasyon gönderilene kadar kimse çağrılmaz.',
  opened: '{{name}} açtı\n{{time}}',
  people: {
    dispatcher: { empty: 'Kimse eklenmedi.', title: 'Personel' },
    field: { empty: 'Bu operasyona eklenmediniz.', title: 'Yanıtınız' },
  },
  summary_one: '{{duration}} · {{count}} birim',
  summary_other: '{{duration}} · {{count}} birim',
  tasks: {
    dispatcher: { empty: 'Bu operasyonda görev yok.', title: 'Görevler' },
    field: { empty: 'Bu operasyonda göreviniz yok.', title: 'Görevleriniz' },
  },
  title: 'Operasyonlar',
};
