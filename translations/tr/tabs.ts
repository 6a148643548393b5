import type { tabs as english } from '../en/tabs';

export const tabs: typeof english = {
  map: 'Harita',
  messages: 'Mesajlar',
  reports: 'Raporlar',
  settings: 'Ayarlar',
  tasks: 'Görevler',
};
