import type { taskList as english } from '../en/taskList';

export const taskList: typeof english = {
  empty: 'Görev yok',
  emptyHint: {
    dispatcher: 'Birini olaya göndermek için Yeni görev’e dokunun.',
    field: 'Sevk görevlisi size görev verdiğinde kabul etmeniz istenir.',
    filtered: 'Diğer görevleri görmek için başka bir filtre seçin.',
  },
  filter: 'Duruma göre filtrele',
  finished: 'Bitenler',
  newTask: 'Yeni görev',
  open: 'Açık',
  operations: 'Operasyonlar',
};
