import type { desk as english } from '../en/desk';

export const desk: typeof english = {
  allOperations: 'Tüm operasyonlar',
  anyStatus: 'Tüm durumlar',
  anyTeam: 'Tüm ekipler',
  clearFilters: 'Filtreleri temizle',
  filterUnits: 'Birimleri filtrele',
  mapKeysHint:
    'Haritada ok tuşları kaydırır, + ve − ölçeği değiştirir, Enter ortadaki noktayı seçer. Siz yazarken kısayollar çalışmaz; Esc ile alandan çıkarsınız.',
  moreOperations: '{{operationCount}} açık operasyon daha',
  new: 'Yeni',
  newMarkerHere: 'Buraya işaret koy',
  noMatch: 'Eşleşen birim yok',
  noMatchHint: 'Aramayı veya filtreleri değiştirin.',
  notLive: 'Canlı konum yok',
  setup: {
    approval: { action: 'Başvuruları incele', hint: 'Onayınızı bekleyen başvuru var.' },
    homeView: { action: 'Bölgeyi seç', hint: 'Herkesin haritası orada açılır.' },
    invitation: {
      action: 'Personeli davet et',
      hint: 'Bağlantıyı paylaşın, sonra başvuruları onaylayın.',
    },
    noBaseMap:
      'Sunucuda MAPBOX_TOKEN veya MAP_STYLE_URL ayarlanana kadar haritada sokaklar görünmez.',
    team: { action: 'Ekip oluştur', hint: 'En yakın birim, ekibin istasyonuna göre bulunur.' },
    timeZone: {
      action: 'Saat dilimini seç',
      hint: 'Seçilene kadar olay raporlarında UTC kullanılır.',
    },
    title: 'İlk ihbardan önce',
  },
  shortcuts: {
    alert: 'Uyarı gönder',
    close: 'Kapat veya geri dön',
    follow: 'Seçili birimi takip et',
    help: 'Klavye kısayolları',
    marker: 'İşaret ekle',
    newOperation: 'Yeni operasyon',
    newTask: 'Yeni görev',
    perimeter: 'Çevre hattı çiz',
    recenter: 'Haritayı ortala',
    search: 'Birim ara',
    tabs: 'Sekme değiştir',
  },
  showOnMap: 'Haritada göster',
  soundBlocked: 'Tarayıcı alarm seslerini engelliyor. Açmak için buraya tıklayın.',
  status: 'Durum',
  stopFollowing: 'Takibi bırak',
  team: 'Ekip',
};
