import type { offers as english } from '../en/offers';

export const offers: typeof english = {
  accept: 'Kabul et',
  consent: {
    operation: 'Kabul ederseniz konumunuz bu operasyon bitene kadar kurumunuzla paylaşılır.',
    switchedOff: 'Konum paylaşımı kapalı. Kabul etseniz de siz açana kadar konumunuz paylaşılmaz.',
    task: 'Kabul ederseniz konumunuz bu görev bitene kadar kurumunuzla paylaşılır.',
  },
  decline: 'Reddet',
  declineOperation: 'Operasyon reddedilsin mi?',
  declineTask: 'Görev reddedilsin mi?',
  newOperation: 'Yeni operasyon · {{type}}',
  newTask: 'Yeni görev · {{type}}',
  queuePosition: '{{offerCount}} çağrıdan ilki',
  reason: 'Gerekçe (isteğe bağlı)',
};
