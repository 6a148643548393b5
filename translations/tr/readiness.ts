import type { readiness as english } from '../en/readiness';

export const readiness: typeof english = {
  allow: 'İzin ver',
  browserInstruction:
    'Tarayıcının adres çubuğundaki site ayarlarından izin verin, sonra sayfayı yenileyin.',
  checks: {
    backgroundLocation: {
      consequence:
        'Bu izin olmadan, telefonu kilitlediğinizde veya başka uygulamaya geçtiğinizde konumunuz güncellenmez.',
      instruction: 'Uygulamanın konum iznini “Her zaman” olarak ayarlayın.',
      title: 'Arka planda konum',
    },
    battery: {
      consequence:
        'Kerteriz için açıksa Android, kullanılmayan telefonun bağlantısını kesebilir; çağrılar geç gelir veya hiç gelmez.',
      instruction:
        'Tüm uygulamalar arasında Kerteriz’i bulup “Optimize etme” veya “Kısıtlanmamış” seçeneğini işaretleyin.',
      title: 'Pil optimizasyonu',
    },
    clock: {
      consequence:
        'Saat yanlışsa uygulamadaki saatler cihazınızla uyuşmaz ve güvenli bağlantı kurulamayabilir.',
      instruction: 'Cihazın ayarlarından otomatik tarih ve saati açın.',
      title: 'Saat',
    },
    connection: {
      consequence: 'Bağlantı olmadan size çağrı ulaşmaz, gönderdikleriniz de bu cihazda bekler.',
      instruction:
        'Wi-Fi ve mobil veriyi kontrol edin. Diğer uygulamalar bağlanabiliyorsa yöneticinize bildirin.',
      title: 'Sunucu bağlantısı',
    },
    location: {
      consequence:
        'Bu izin olmadan sevk görevlileri nerede olduğunuzu ve ne zaman varacağınızı göremez.',
      instruction: 'Uygulamanın izinlerinden konuma izin verin.',
      title: 'Konum',
    },
    notifications: {
      consequence:
        'Bildirimler kapalıysa Kerteriz ekranda değilken görevleri, uyarıları ve mesajları kaçırırsınız.',
      instruction: 'Kerteriz bildirimlerini sesli olarak açın.',
      title: 'Bildirimler',
    },
    preciseLocation: {
      consequence: 'Yaklaşık konum sizi bulmaya yetmediği için hiç paylaşılmaz.',
      instruction: 'Uygulamanın konum izninde tam konumu açın.',
      title: 'Tam konum',
    },
  },
  disclosure: {
    accept: 'Devam et',
    audience: 'Konumunuzu yalnızca kurumunuz görür. Asla satılmaz, reklam için kullanılmaz.',
    choice: 'Telefonunuz sorduğunda tam konumu seçin, ardından her zaman izin verin.',
    decline: 'Şimdi değil',
    duration:
      'Paylaşım, bir operasyonu veya görevi kabul edince başlar, o bitince durur. Ayarlar’dan istediğiniz an kapatabilirsiniz.',
    purpose:
      'Kerteriz, sizi komuta haritasında göstermek ve tahmini varışınızı hesaplamak için, uygulama kapalıyken veya kullanılmıyorken bile tam konumunuzu toplar.',
    title: 'Konumunuzun paylaşılması',
  },
  limits: {
    android:
      'Android telefon yeniden başlatıldığında veya uygulama zorla durdurulduğunda Kerteriz’i tekrar açın.',
    browser: 'Tarayıcıya yalnızca Kerteriz bir sekmede açıkken çağrı gelir.',
    ios: 'iPhone’a yalnızca Kerteriz ekrandayken veya konumunuz paylaşılırken çağrı gelir.',
    reason:
      'Çağrılar Apple veya Google üzerinden değil, doğrudan kurumunuzun sunucusundan gelir. Telsizinizi veya çağrı cihazınızı yanınızda bulundurun.',
    title: 'Çağrı alamayacağınız durumlar',
  },
  settingsUnavailable: 'Bu sayfa açılamadı. Telefonunuzun ayarlarını kendiniz açın.',
  status: { failed: 'Hazır değil', passed: 'Hazır', unknown: 'Bilinmiyor' },
  summary: {
    failed_one: 'Giderilmesi gereken {{count}} eksik var',
    failed_other: 'Giderilmesi gereken {{count}} eksik var',
    passed: 'Bu cihaz tüm kontrollerden geçti',
    unknown: 'Cihaz kontrol ediliyor',
  },
  testPage: {
    delay: '{{seconds}} saniye bekle',
    delayHint: 'Ekranı kilitlemeniz için süre tanır',
    hint: 'Sunucu bu cihazı yeni bir görev gelmiş gibi çaldırır. Başka kimseye haber gitmez.',
    muted:
      'Yeni görev ve operasyon bildirimlerini Ayarlar’dan kapattığınız için deneme çağrısı çalmaz.',
    scheduled: 'Ekranı şimdi kilitleyin. Deneme çağrısı {{seconds}} saniye sonra gönderilecek.',
    send: 'Deneme çağrısı gönder',
    title: 'Çağrı sesini deneyin',
  },
  title: 'Hazırlık kontrolü',
};
