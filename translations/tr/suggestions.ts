import type { suggestions as english } from '../en/suggestions';

export const suggestions: typeof english = {
  empty: 'Nöbetteki kimsenin canlı konumu veya ekip istasyonu yok. Personeli listeden seçin.',
  fromLivePosition: '{{eta}} · canlı, {{age}}',
  fromStalePosition: '{{eta}} · son konum {{age}}',
  fromStation: '{{eta}} · istasyondan',
  loading: 'En yakın birimler aranıyor…',
  needsTarget: 'En yakın birimleri görmek için hedefi seçin.',
  title: 'En yakın birimler',
  unavailable: 'Öneriler için sunucu bağlantısı gerekir. Personeli yine de seçebilirsiniz.',
};
