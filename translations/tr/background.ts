import type { background as english } from '../en/background';

export const background: typeof english = {
  alarmChannelName: 'Kritik uyarılar ve alarmlar',
  answerNotSaved: 'Yanıtınız kaydedilemedi. Uygulamayı açıp yeniden yanıtlayın.',
  channelName: 'Paylaşım ve bağlantı durumu',
  connection: {
    connecting: 'Bağlanıyor',
    offline: 'Bağlantı yok: çağrılar size ulaşamıyor',
    online: 'Ulaşılabilir durumdasınız',
  },
  notSharing: 'Bu cihaz konumunuzu paylaşmıyor.',
  recordingOffline: 'Konumunuz kaydediliyor, sonra iletilecek.',
  sharing: 'Konumunuz kurumunuzla paylaşılıyor.',
  stayReachable: 'Ulaşılabilir kal',
  stayReachableOff: 'Çağrılar yalnızca uygulama ekrandayken veya konumunuz paylaşılırken çalar.',
  stayReachableOn: 'Çağrılar uygulama ekranda değilken de çalar. Bunun için konumunuz kullanılmaz.',
  stopSharing: 'Paylaşımı durdur',
};
