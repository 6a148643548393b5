import type { map as english } from '../en/map';

export const map: typeof english = {
  bearing: '{{distance}} {{direction}} ({{degrees}}°)',
  bearingsFromOwnPosition: 'Mesafe ve yönler son konumunuza göredir.',
  bearingsFromTarget: 'Mesafe ve yönler “{{title}}” hedefine göredir.',
  chooseItem: 'Bu noktada',
  commandMap: 'Komuta haritası',
  compass: {
    e: 'doğu',
    n: 'kuzey',
    ne: 'kuzeydoğu',
    nw: 'kuzeybatı',
    s: 'güney',
    se: 'güneydoğu',
    sw: 'güneybatı',
    w: 'batı',
  },
  miniMap: 'Hedef haritası',
  navigate: 'Yol tarifi al',
  newOperation: 'Yeni operasyon',
  newTask: 'Yeni görev',
  noOpenOperations: 'Açık operasyon yok',
  operations: 'Operasyonlar',
  noMapsApp: 'Bu telefonda harita uygulaması açılamadı.',
  operationsButton: 'Operasyonlar: {{operationCount}} açık',
  picker: {
    coordinates: 'Koordinatlar',
    errors: {
      ambiguous_comma:
        'Virgül ondalık işareti de ayraç da olabilir. Enlem ile boylam arasına boşluk koyun.',
      ambiguous_marker: 'Bu adı taşıyan birden çok işaret var. Aşağıdan birini seçin.',
      band_mismatch:
        'Yukarı değer bu enlem kuşağının dışında. Dilimden sonraki harf yarım küreyi değil, kuşağı gösterir (Türkiye’de S veya T).',
      conflicting_directions:
        'Eksi işareti olmadan, K veya G ile D veya B yönlerinden birer tane girin.',
      incomplete_marker: 'Aşağıdan bir işaret seçin veya adının tamamını yazın.',
      invalid_format:
        'Böyle bir nokta veya işaret yok. Önce enlemi, sonra boylamı girin. Örnek: 41.0082, 28.9784',
      invalid_grid: 'Böyle bir grid koordinatı yok. Dilimi, harfleri ve rakamları kontrol edin.',
      invalid_minutes: 'Dakika ve saniye 60’tan küçük olmalıdır.',
      link_without_point:
        'Bu bağlantıdan koordinat okunamadı. Bağlantıyı açıp yerin koordinatlarını kopyalayın.',
      missing_band: 'UTM diliminden sonra kuşak harfini ekleyin. Örnek: 35T 666370 4541552',
      out_of_range: 'Enlem -90 ile 90, boylam -180 ile 180 arasında olmalıdır.',
      short_link: 'Kısa bağlantı koordinat içermez. Bağlantıyı açıp tam adresi kopyalayın.',
      uneven_digits:
        'MGRS için 2–5 rakamlı, eşit uzunlukta iki grup gerekir. Örnek: 35T PF 66370 41552',
    },
    farAway: 'Bu nokta kurumunuzun bölgesine {{distance}} uzaklıkta.',
    hint: 'Haritadan seçin veya derece, UTM, MGRS, harita bağlantısı ya da işaret adı girin.',
    looksSwapped: 'Bölgenize {{distance}} uzaklıkta. Enlem ile boylam ters görünüyor.',
    readAs: 'Okunan nokta: {{point}}',
    swap: 'Yer değiştir',
    map: 'Hedef seçme haritası',
    typeInstead: 'Koordinatları aşağıya yazın.',
  },
  recenter: 'Haritayı ortala',
  targetKind: { operation: 'Operasyon', task: 'Görev' },
  unavailable: 'Harita bu cihazda gösterilemiyor.',
};
