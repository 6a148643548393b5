import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  audience: {
    closed: 'Kapatılan operasyon',
    operation: 'Kabul edenler ve sevk görevlileri',
    org: 'Kurumdaki herkes',
    team: 'Ekip ve sevk görevlileri',
  },
  closedSection: 'Kapatılan operasyonlar',
  delayedTime: '{{time}} · {{delay}} gecikmeyle ulaştı',
  discardTitle: 'Bu mesaj silinsin mi?',
  empty: 'Henüz mesaj yok',
  emptyHint: 'İlk mesajı aşağıya yazın.',
  field: 'Mesaj',
  historyFailed: 'Önceki mesajlar yüklenemedi.',
  jumpToLatest: 'En yeniye git',
  length: '{{length}} / {{maximum}}',
  quickReplies: {
    acknowledge: 'Anlaşıldı',
    negative: 'Olumsuz',
    onMyWay: 'Yoldayım',
    standBy: 'Beklemede kalın',
  },
  refused: 'Gönderilmedi. {{reason}}',
  send: 'Gönder',
  sent: 'Gönderildi',
  tooLong: 'Göndermek için çok uzun: {{length}} / {{maximum}}',
  you: 'Siz',
};
