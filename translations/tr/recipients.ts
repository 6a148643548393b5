import type { recipients as english } from '../en/recipients';

export const recipients: typeof english = {
  busy: 'Meşgul',
  busyCount: '{{busyCount}} meşgul',
  connected: 'Bağlı',
  disconnected: 'Bağlı değil',
  empty: 'Seçilecek kimse yok',
  emptyHint: 'Tüm personel zaten çağrıldı.',
  memberCount_one: '{{count}} kişi',
  memberCount_other: '{{count}} kişi',
  members: 'Personel',
  noMatchHint: 'Yazımı kontrol edin. Etkin olmayan veya zaten çağrılmış personel listelenmez.',
  noTeam: 'Ekibi yok',
  search: 'Ad veya ekip ara',
  teams: 'Ekipler',
};
