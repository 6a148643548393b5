import type { connection as english } from '../en/connection';

export const connection: typeof english = {
  connecting: 'Bağlanıyor — son eşitleme {{time}}',
  needsDecision_one: '{{count}} kayıt gönderilmedi',
  needsDecision_other: '{{count}} kayıt gönderilmedi',
  notSynced: 'Bu ekran bağlantı gelince yüklenecek.',
  offline: 'Çevrimdışı — son eşitleme {{time}}',
  offlineWithoutSync: 'Çevrimdışı — henüz eşitlenmedi',
  review: 'İncele',
  sendingDelayed: 'Gönderim gecikiyor',
  waiting: '{{itemCount}} bekliyor',
};
