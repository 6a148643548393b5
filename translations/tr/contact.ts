import type { contact as english } from '../en/contact';

export const contact: typeof english = {
  battery: 'Pil %{{percent}}',
  batteryCharging: 'Pil %{{percent}}, şarj oluyor',
  gps: {
    inaccurate: 'GPS zayıf',
    off: 'GPS kullanılmıyor',
    ok: 'GPS iyi',
    searching: 'GPS aranıyor',
    storage_full: 'Cihazda yer kalmadı',
    unavailable: 'GPS sinyali yok',
  },
  inContact: 'irtibat {{age}}',
  lastContact: 'Son irtibat {{time}} · {{age}}',
  lost: 'İrtibat yok',
  lostBody: 'Cihazından {{minuteCount}} dakikadır veri gelmiyor. Telsizle ulaşmayı deneyin.',
  lostTitle: '{{name}} ile irtibat kesildi',
  none: 'Paylaşım başladığından beri irtibat yok',
  permission: {
    background: 'Konum izni var',
    denied: 'Konum izni yok',
    foreground: 'Konum izni yalnızca uygulama açıkken',
    undetermined: 'Konum izni henüz verilmedi',
  },
};
