import type { paging as english } from '../en/paging';

export const paging: typeof english = {
  deliveredCount: '{{deliveredCount}}/{{offerCount}} kişiye iletildi',
  dismiss: {
    action: 'Kaldır',
    message: '“{{title}}” için başka kimse gönderilmeyecek. Görev, bitenlere taşınır.',
    title: 'Görev listeden kaldırılsın mı?',
  },
  mail: {
    subject: 'Kerteriz: {{heading}}',
    text: '{{organization}} sizi çağırıyor, ancak çağrı cihazınıza ulaşmadı.\n\n{{heading}} · Öncelik {{priority}}\n\nAyrıntıları görmek ve yanıt vermek için Kerteriz’i açın veya sevk görevlinize ulaşın.',
  },
  notDelivered: 'Henüz iletilmedi',
  overdue_one: '{{name}} · {{title}}',
  overdue_other: '{{count}} kişi · {{title}}',
  pageAgain: 'Yeniden çağır',
  pagedAgain: 'Yeniden çağrıldı: {{age}}',
  progress: {
    delivered: { browser: 'tarayıcıya iletildi', phone: 'telefona iletildi', unknown: 'iletildi' },
    seen: { browser: 'tarayıcıda görüldü', phone: 'telefonda görüldü', unknown: 'görüldü' },
    sent: 'gönderildi',
  },
  withdraw: {
    action: 'Geri çek',
    message_one:
      '{{name}} artık “{{title}}” için çağrılmayacak. Daha sonra yeniden çağırabilirsiniz.',
    message_other:
      'Yanıt vermeyen {{count}} kişi artık “{{title}}” için çağrılmayacak. Daha sonra yeniden çağırabilirsiniz.',
    title: 'Çağrı geri çekilsin mi?',
  },
};
