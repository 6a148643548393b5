import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  darkTheme: 'Koyu',
  emergencyNotice:
    'Kerteriz, 112 gibi acil çağrı numaralarını hiçbir zaman aramaz. Acil durumda kendiniz arayın.',
  language: 'Dil',
  lightTheme: 'Açık',
  membersHint: 'Başvurular, roller ve ekipler',
  sharing: 'Konum paylaşımı',
  sharingHint: 'Yalnızca kurumunuzla ve yalnızca kabul ettiğiniz operasyon veya görev süresince.',
  theme: 'Tema',
  unsent: 'Bu cihazda uygulandı. Henüz gönderilmedi.',
};
