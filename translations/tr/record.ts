import type { record as english } from '../en/record';

export const record: typeof english = {
  dispatchersOnly: 'Yalnızca sevk görevlileri için',
  dispatchersOnlyHint: 'Bu operasyonun kaydı için bir sevk görevlisine başvurun.',
  noUnitTimes: 'Bu operasyonda kabul edilmiş görev yok.',
  phases: {
    onScene: 'Olay yerinde',
    travel: 'İntikal',
    turnout: 'Çıkış',
  },
  showAll: 'Tümünü göster ({{rowCount}})',
  showFewer: 'Daha az göster',
  title: 'Olay kaydı',
  unitTimes: 'Birim süreleri',
  unitTimesHint:
    'Dakika ve saniye. Çıkış, çağrıdan yola çıkışa kadar geçen süredir. Çizgi, atlanan veya ulaşılmayan bir durumu gösterir.',
};
