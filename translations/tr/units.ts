import type { units as english } from '../en/units';

export const units: typeof english = {
  button: 'Birimler: {{unitCount}}',
  count_one: '{{count}} birim',
  count_other: '{{count}} birim',
  empty: 'Birim yok',
  emptyHint: 'Bir operasyonu veya görevi kabul eden personel burada görünür.',
  eta: 'Tahmini varış {{eta}}',
  lastFix: 'Son konum {{time}} · {{age}}',
  noTask: 'Görevi yok',
  noTeam: 'Ekibi yok',
  openTask: 'Görevi aç',
  positionState: {
    no_position: 'Henüz konum yok',
    sharing_off: 'Konum paylaşımı kapalı',
    stale: 'Güncel değil',
  },
  title: 'Birimler',
};
