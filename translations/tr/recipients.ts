import type { recipients as english } from '../en/recipients';

export const recipients: typeof english = {
  busy: 'Meşgul',
  busyCount: '{{busyCount}} meşgul',
  connected: 'Bağlı',
  disconnected: 'Bağlı değil',
  empty: 'Seçilecek kimse yok',
  emptyHint: 'Tüm etkin üyeler zaten çağrıldı.',
  memberCount_one: '{{count}} üye',
  memberCount_other: '{{count}} üye',
  members: 'Üyeler',
  noMatchHint: 'Yazımı kontrol edin. Etkin olmayan veya zaten çağrılan üyeler listelenmez.',
  noTeam: 'Ekibi yok',
  search: 'Ad veya ekip ara',
  teams: 'Ekipler',
};
