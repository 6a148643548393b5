import type { hazards as english } from '../en/hazards';

export const hazards: typeof english = {
  acknowledge: 'Gördüm',
  entry: {
    body: '{{label}} · giriş {{time}}',
    endedBody: '{{label}} · giriş {{time}}. Sonrasında bölgeden çıktı veya paylaşımı sona erdi.',
    title: '{{name}} tehlike bölgesine girdi',
  },
  inside: 'Tehlike bölgesinde veya sınırındasınız: {{label}}',
  switchHint: 'Konum paylaşan personel girince alarm çalar, sevk görevlilerine haber verilir',
  warning: {
    body: '“{{label}}” adlı alana girdiniz. Burada görevli değilseniz alanı terk edin.',
    confirm: 'Anlaşıldı',
    title: 'Tehlike bölgesi',
  },
};
