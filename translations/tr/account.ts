import type { account as english } from '../en/account';

export const account: typeof english = {
  deletion: {
    action: 'Hesabı sil',
    confirm: 'Kalıcı olarak sil',
    done: 'Hesabınız silindi.',
    message:
      'Adınız, e-posta adresiniz ve konum geçmişiniz silinir, bitmemiş görevleriniz iptal edilir, gönderilmemiş her şey kaybolur. Gönderdiğiniz mesajlar ve raporlar kayıtlarda “Eski üye” adıyla kalır. Bu işlem geri alınamaz.',
    title: 'Hesabınız silinsin mi?',
  },
  hint: 'Şifre ve hesap silme',
  mail: {
    subject: 'Kerteriz giriş kodunuz',
    text: 'Giriş kodunuz: {{code}}\n\nYeni bir şifre belirlemek için bu kodu {{minutes}} dakika içinde Kerteriz’e girin. Kod bir kez kullanılabilir. Kimseyle paylaşmayın.\n\nKodu siz istemediyseniz bu e-postayı dikkate almayın. Şifreniz değişmedi.',
  },
  password: {
    change: 'Şifreyi değiştir',
    changed: 'Şifreniz değiştirildi.',
    current: 'Mevcut şifre',
    hint: 'Diğer cihazlarınızdaki oturumlar kapatılır.',
    new: 'Yeni şifre',
  },
  recovery: {
    back: 'Girişe dön',
    code: 'Giriş kodu',
    codeHint:
      '{{length}} rakam. Yalnızca en yeni kod geçerlidir; saatte en fazla {{limit}} kod gönderilir.',
    forgot: 'Şifremi unuttum',
    hint: 'E-posta adresinize, yeni şifre belirlemeniz için bir kod göndereceğiz.',
    requestAgain: 'Yeni kod iste',
    send: 'Kod gönder',
    sent: '{{email}} adresine ait bir hesap varsa kod gönderiliyor. Kod {{minutes}} dakika geçerlidir.',
    submit: 'Kaydet ve giriş yap',
  },
  title: 'Hesap',
};
