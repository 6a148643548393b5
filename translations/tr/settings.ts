import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  darkTheme: 'Koyu',
  emergencyNotice:
    'Kerteriz hiçbir zaman acil çağrı numaralarını aramaz. Acil bir durumda bulunduğunuz yerin acil çağrı numarasını arayın.',
  language: 'Dil',
  lightTheme: 'Açık',
  membersHint: 'Başvurular, roller ve ekipler',
  sharing: 'Konum paylaşımı',
  sharingHint: 'Yalnızca kurumunuzla ve yalnızca kabul ettiğiniz operasyon veya görev süresince.',
  theme: 'Tema',
  unsent: 'Bu cihazda uygulandı. Henüz gönderilmedi.',
};
