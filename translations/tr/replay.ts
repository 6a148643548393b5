import type { replay as english } from '../en/replay';

export const replay: typeof english = {
  gapsHint:
    '2 dakika boyunca konum kaydedilmeyen yerde iz kesilir. Birim griye döner ve son konumunun saati görünür.',
  map: 'Birim izlerinin haritası',
  noMap: 'Tekrarı, haritayı gösterebilen bir cihazda açın.',
  notices: {
    empty: 'Bu operasyona ait konum yok.',
    expired: 'Konumlar, personelin katılımı bittikten 30 gün sonra silinir; izler eksik olabilir.',
    truncated:
      'Konum sayısı çok fazla olduğu için bazı birimler eksik. Tümünü görmek için izleri dışa aktarın.',
  },
  open: 'Haritada tekrar oynat',
  pause: 'Duraklat',
  play: 'Oynat',
  speed: 'Oynatma hızı',
  time: 'Tekrar zamanı',
  title: 'Olay tekrarı',
};
