import type { sharing as english } from '../en/sharing';

export const sharing: typeof english = {
  active: 'Konumunuz paylaşılıyor: {{titles}}',
  allow: 'İzin ver',
  blockedByBrowser:
    'Konumunuz paylaşılamıyor. Tarayıcının adres çubuğundaki site ayarlarından konuma izin verin.',
  foregroundOnly:
    'Uygulama ekranda değilken paylaşım duraklar. Sürmesi için konuma her zaman izin verin.',
  gps: {
    inaccurate: 'GPS sinyali zayıf. Konumunuz güncellenmiyor.',
    searching: 'Konumunuzu paylaşmak için GPS aranıyor',
    storage_full: 'Cihazın depolama alanı dolu olduğu için konumunuz kaydedilemiyor. Yer açın.',
    unavailable: 'GPS yok. Cihazda konumun açık olduğunu kontrol edin.',
  },
  openSettings: 'Ayarları aç',
  otherDevice: 'Konumunuz bu cihazdan paylaşılmıyor.',
  permissionMissing: 'Konum izni olmadan konumunuz paylaşılamaz.',
  recordingOffline: 'Konumunuz kaydediliyor, bağlantı gelince gönderilecek: {{titles}}',
  shareFromThisDevice: 'Bu cihazdan paylaş',
  switchedOff: 'Konum paylaşımı kapalı',
  turnOn: 'Paylaşımı aç',
};
