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
  newOperation: 'Yeni operasyon',
  newTask: 'Yeni görev',
  noOpenOperations: 'Açık operasyon yok',
  operations: 'Operasyonlar',
  operationsButton: 'Operasyonlar: {{operationCount}} açık',
  picker: {
    coordinates: 'Koordinatlar',
    errors: {
      invalid_format: 'Önce enlemi, sonra boylamı girin. Örnek: 41.0082, 28.9784',
      out_of_range: 'Enlem -90 ile 90, boylam -180 ile 180 arasında olmalıdır.',
    },
    hint: 'Haritaya dokunun veya enlem, boylam yazın.',
    map: 'Hedef seçme haritası',
    typeInstead: 'Koordinatları aşağıya yazın.',
  },
  recenter: 'Haritayı ortala',
  targetKind: { operation: 'Operasyon', task: 'Görev' },
  unavailable: 'Harita bu cihazda gösterilemiyor.',
};
