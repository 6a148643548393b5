import type { duty as english } from '../en/duty';

export const duty: typeof english = {
  hint: 'Nöbet dışındayken ekibinize giden çağrıları almazsınız. Sevk görevlisi sizi yine de ismen çağırabilir.',
  namedWarning_one: '{{name}} nöbet dışında, yine de çağrılacak.',
  namedWarning_other: 'Seçtiğiniz {{count}} kişi nöbet dışında, yine de çağrılacak.',
  off: 'Nöbet dışı',
  offCount: '{{offDutyCount}} nöbet dışı',
  on: 'Nöbette',
  skipped_one: '{{name}} nöbet dışında olduğu için çağrılmayacak.',
  skipped_other: '{{count}} ekip üyesi nöbet dışında olduğu için çağrılmayacak.',
};
