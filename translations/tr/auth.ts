import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  createAccount: 'Hesap oluştur',
  email: 'E-posta',
  existingAccount: 'Zaten hesabım var',
  fullName: 'Ad soyad',
  organizationCode: 'Kurum kodu',
  organizationCodeHint: 'Bu kodu yöneticinizden alabilirsiniz.',
  password: 'Şifre',
  passwordHint: 'En az {{minimum}} karakter.',
  register: 'Kaydol',
  registrationHint: 'Başlamadan önce kurum yöneticinizin onayı gerekir.',
  server: {
    hint: 'Bu adresi yöneticinizden alabilirsiniz.',
    insecure: 'Bu adres şifreli değil. https:// ile başlayan bir adres kullanın.',
    invalid: 'kerteriz.example.org gibi bir adres girin.',
    label: 'Sunucu adresi',
  },
  sessionExpired:
    'Oturumunuz sona erdi. Yeniden giriş yapın; gönderilmemiş kayıtlar bu cihazda duruyor.',
  signIn: 'Giriş yap',
  signOut: {
    action: 'Çıkış yap',
    discard: 'Sil ve çıkış yap',
    lostFixes_one: 'Gönderilmemiş {{count}} konum silinecek.',
    lostFixes_other: 'Gönderilmemiş {{count}} konum silinecek.',
    lostItems_one: 'Gönderilmemiş {{count}} kayıt silinecek.',
    lostItems_other: 'Gönderilmemiş {{count}} kayıt silinecek.',
    message: 'Yeniden giriş yapana kadar bu cihaza görev gelmez ve bu cihazdan konum paylaşılmaz.',
    moreItems: 've {{itemCount}} kayıt daha',
    title: 'Çıkış yapılsın mı?',
  },
  waiting: {
    offline: 'Çevrimdışısınız. Bağlantı gelince durumunuz güncellenir.',
    pending: {
      message: 'Başvurunuz iletildi. Bir yönetici onayladığında uygulama açılır.',
      title: 'Onay bekleniyor',
    },
    refresh: 'Yenile',
    rejected: {
      message: 'Bir yanlışlık olduğunu düşünüyorsanız yöneticinize başvurun.',
      title: 'Başvurunuz reddedildi',
    },
    suspended: {
      message:
        'Size görev gelmez ve konumunuz paylaşılmaz. Bir yönetici hesabınızı yeniden etkinleştirebilir.',
      title: 'Hesabınız askıya alındı',
    },
    unchanged: 'Az önce kontrol edildi. Henüz değişiklik yok.',
    unknown: {
      message: 'Sunucu hesabınızı doğruladığında uygulama açılır.',
      title: 'Hesabınız kontrol ediliyor',
    },
    unsent_one: 'Gönderilmemiş {{count}} kayıt bu cihazda saklanıyor.',
    unsent_other: 'Gönderilmemiş {{count}} kayıt bu cihazda saklanıyor.',
  },
};
