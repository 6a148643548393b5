import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  content: {
    text: 'Bir kanaldaki mesajları o kanalın üyeleri, sevk görevlileri ve yöneticiler okuyabilir. Raporları ve fotoğraflarını tüm etkin üyeler görür. Bunlar kurumunuzun kayıtlarında süresiz kalır.',
    title: 'Mesajlar ve raporlar',
  },
  details: {
    text: 'Üyeler adınızı, rolünüzü ve ekibinizi görür. E-posta adresinizi yalnızca yöneticiler görür. Bu bilgiler siz hesabınızı silene kadar kurumunuzun sunucusunda saklanır.',
    title: 'Bilgileriniz',
  },
  hint: 'Neler, kimlerle paylaşılır',
  history: {
    text: 'Kurumunuzun sevk görevlileri ve yöneticileri görebilir. Operasyona veya göreve katılımınız bittikten {{days}} gün sonra ya da hesabınızı sildiğinizde silinir.',
    title: 'Konum geçmişiniz',
  },
  map: {
    text: 'Cihazınız haritayı çizmek için ekrandaki bölgeyi harita sağlayıcısından ister. Sağlayıcı bu bölgeyi ve IP adresinizi öğrenir; adları, birimleri veya mesajları öğrenmez.',
    title: 'Harita sağlayıcısı',
  },
  position: {
    text: 'Yalnızca bir operasyonu veya görevi kabul ettikten sonra ve o bitene kadar, kurumunuzun etkin üyeleri görür. Bu sürede cihazınızın pil, GPS ve konum izni durumunu da görürler. Paylaşımı istediğiniz zaman Ayarlar’dan kapatabilirsiniz.',
    title: 'Canlı konumunuz',
  },
  statement:
    'Konumunuz ve mesajlarınız yalnızca bu uygulamanın çalışması için kullanılır. Reklamcılara veya veri satıcılarına asla verilmez.',
  title: 'Gizlilik',
};
