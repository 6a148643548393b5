import type { tasks as english } from '../en/tasks';

export const tasks: typeof english = {
  complete: {
    action: 'Görevi tamamla',
    dismiss: 'Henüz değil',
    message: '“{{title}}” tamamlandı olarak işaretlenecek. Bu işlem geri alınamaz.',
    title: 'Görev bitti mi?',
  },
  eta: {
    current: 'varış {{duration}}',
    sharing_off: 'konum paylaşımı kapalı',
    stale: 'eski tahmin {{duration}}',
    unknown: 'henüz tahmin yok',
  },
};
