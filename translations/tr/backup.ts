import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  alreadyOpen: 'Zaten açık bir talebiniz var. Bu talep, ona ek olarak personel ister.',
  assign: 'Personel ata',
  assignNearest: 'En yakını ata',
  assignTitle: 'Destek ata',
  cancel: {
    action: 'Talebi iptal et',
    dismiss: 'Talep kalsın',
    message: 'Başka kimse gönderilmeyecek. Atanmış olanların görevi sürer.',
    title: 'Destek talebi iptal edilsin mi?',
  },
  cardTitle: 'Destek: {{assigned}}/{{requested}} kişi',
  choose: 'Kişi seç',
  fields: { count: 'Gereken personel', note: 'Not (isteğe bağlı)' },
  forMember: '{{name}} için destek',
  position: {
    fix: 'Hedefe {{distance}} uzaklıkta (saat {{time}})',
    hint: 'Konumunuz sevk görevlilerine yalnızca paylaşıyorsanız iletilir. Paylaşmıyorsanız görev yeri iletilir.',
    target: 'Konum paylaşılmadı: görev yeri kullanılıyor',
  },
  progress: '{{assigned}}/{{requested}} kişi atandı',
  request: 'Destek iste',
  requestShort: 'Destek',
  send: 'Talebi gönder',
  status: {
    assigned: 'Destek atandı',
    cancelled: 'Destek talebi iptal edildi',
    open: 'Destek talebi',
  },
  taskTitle: 'Destek: {{title}}',
};
