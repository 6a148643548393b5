import type { labels as english } from '../en/labels';

export const labels: typeof english = {
  engagementState: {
    accepted: 'Kabul etti',
    declined: 'Reddetti',
    ended: 'Sona erdi',
    offered: 'Yanıt bekliyor',
  },
  incidentType: {
    fire: 'Yangın',
    hazmat: 'Tehlikeli madde',
    medical: 'Sağlık',
    other: 'Diğer',
    rescue: 'Kurtarma',
  },
  memberStatus: {
    active: 'Etkin',
    pending: 'Onay bekliyor',
    rejected: 'Reddedildi',
    suspended: 'Askıya alındı',
  },
  priority: 'Öncelik {{priority}}',
  role: {
    admin: 'Yönetici',
    dispatcher: 'Sevk görevlisi',
    field: 'Saha personeli',
  },
  taskStatus: {
    accepted: 'Kabul edildi',
    cancelled: 'İptal edildi',
    completed: 'Tamamlandı',
    declined: 'Reddedildi',
    en_route: 'Yolda',
    offered: 'Yanıt bekliyor',
    on_scene: 'Olay yerinde',
  },
};
