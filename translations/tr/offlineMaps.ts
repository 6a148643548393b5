import type { offlineMaps as english } from '../en/offlineMaps';

export const offlineMaps: typeof english = {
  changeFailed: 'Kayıtlı harita değiştirilemedi. Tekrar deneyin.',
  deleteMessage: '“{{title}}” haritası için yeniden bağlantı gerekecek.',
  deleteTitle: 'Bu harita silinsin mi?',
  download: 'İndir',
  empty: 'Kayıtlı harita yok',
  emptyHint: 'Sinyal kesilmeden önce haritadaki veya bir operasyondaki indirme düğmesini kullanın.',
  hint: 'Sinyal yokken de görünen alanlar',
  incompleteHint:
    'Sinyal yokken bu alanın bir kısmı boş görünür. Bağlantınızı ve boş depolama alanını kontrol edin veya gerekmeyen haritaları silin.',
  loadFailed: 'Kayıtlı haritalar okunamadı.',
  mapNotLoaded: 'Haritanın yüklenmesini bekleyin.',
  nameLabel: 'Ad (isteğe bağlı)',
  save: 'Haritayı cihaza kaydet',
  saveMessage:
    '{{span}} genişliğinde bir alan sokak ayrıntısıyla kaydedilir. Mümkünse Wi-Fi kullanın ve indirme bitene kadar Kerteriz’i açık tutun.',
  startFailed: 'İndirme başlatılamadı. Tekrar deneyin.',
  status: {
    complete: 'Kaydedildi · {{megabytes}} MB\n{{time}}',
    downloading: 'İndiriliyor: %{{percent}} · {{megabytes}} MB',
    incomplete: 'Yarım kaldı: %{{percent}} · {{megabytes}} MB',
  },
  title: 'Çevrimdışı haritalar',
  tooLarge:
    'Görünen alan {{span}} genişliğinde, sınır ise {{limit}}. Yakınlaştırıp parça parça kaydedin.',
  tooLargeTitle: 'Bu alan çok büyük',
  unavailable: 'Burada harita kaydedilemiyor',
  unavailableHint:
    'Harita kaydetmek için telefon uygulaması ve Mapbox ayarı yapılmış bir sunucu gerekir.',
};
