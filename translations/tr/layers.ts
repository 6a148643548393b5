import type { layers as english } from '../en/layers';

export const layers: typeof english = {
  add: 'Katmanı ekle',
  added: 'Katman eklendi',
  causes: {
    extra_cells:
      'Başlıktakinden fazla hücre var. Virgül veya noktalı virgül bir değeri bölmüş olabilir.',
    far_from_home: 'Kurumunuzun bölgesinden uzakta.',
    image_overlay: 'Nokta, çizgi veya alan değil, bir resim.',
    invalid_coordinate: 'Bir koordinat, 37.215 gibi ondalık derece biçiminde değil.',
    invalid_geometry: 'Şekil eksik veya türü bilinmiyor.',
    looks_swapped: 'Enlem ve boylam yer değiştirmiş görünüyor. Yazıldığı gibi gösteriliyor.',
    missing_coordinates: 'Koordinat yok veya eksik. Yalnızca adresle haritaya yerleştirilemez.',
    network_link: 'Başka bir dosyaya bağlantı. Bağlantılar açılmaz.',
    no_name_column: '“Ad” veya “isim” başlıklı sütun olmadığı için noktaların etiketi yok.',
    out_of_range: 'Enlem 90°’yi veya boylam 180°’yi aşıyor.',
    projected_coordinates:
      'Derece olamayacak kadar büyük: UTM gibi bir sistem veya eksik ondalık ayırıcı. WGS 84 olarak dışa aktarın.',
    unbalanced_quotes: 'Bir tırnak işareti doğru kapatılmamış. Sonraki satırlar da eksik olabilir.',
  },
  deleted: 'Katman silindi',
  deleteMessage: '“{{name}}” herkesin haritasından kaldırılacak.',
  deleteTitle: 'Katman silinsin mi?',
  empty: 'Henüz katman yok',
  emptyDispatcherHint:
    'Hidrantları, yangın çevre hatlarını veya arama sektörlerini GPX, KML, KMZ, GeoJSON ya da CSV dosyasından içe aktarın.',
  emptyHint:
    'Sevk görevlisinin içe aktardığı hidrantlar, sektörler ve diğer haritalar burada görünür.',
  import: 'Harita dosyası yükle',
  name: 'Katman adı',
  preview: 'Önizleme',
  previewMap: 'Dosyadaki şekillerin haritası',
  rename: 'Yeniden adlandır',
  renamed: 'Katmanın adı değiştirildi',
  rows_one: 'Satır veya öğe: {{rows}}',
  rows_other: 'Satır veya öğeler: {{rows}}',
  shapeCount_one: '{{count, number}} şekil',
  shapeCount_other: '{{count, number}} şekil',
  skipped: '{{skippedCount, number}} öğe atlandı',
  status: {
    cached: 'Çevrimdışı kullanım için kaydedildi',
    failed: 'Haritada yok: indirilemedi.',
    loading: 'Yükleniyor…',
    uncached: 'Gösteriliyor, ancak çevrimdışı kullanım için kaydedilemedi. Yer açın.',
  },
  title: 'Harita katmanları',
  tooLarge: 'Dosya çok büyük. Sınır, açılmış hâli için de 20 MB.',
  unlisted: '{{unlistedCount, number}} öğe daha',
  unreadable: 'Dosya açılamadı. Yeniden seçin.',
  warnings: '{{warningCount, number}} öğe kontrol edilmeli',
};
