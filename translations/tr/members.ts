import type { members as english } from '../en/members';

export const members: typeof english = {
  adminOnly: 'Yalnızca yöneticiler için',
  adminOnlyHint: 'Bu değişiklik için bir yöneticiye başvurun.',
  approved: {
    action: 'Onayla',
    done: '{{name}} onaylandı.',
  },
  everyone: 'Tüm üyeler · {{memberCount}}',
  member: 'Üye',
  noMatches: 'Üye bulunamadı',
  noMatchesHint: 'Başka bir ad, e-posta veya ekip deneyin.',
  noTeam: 'Ekibi yok',
  ownRoleWarning:
    'Artık üyeleri yönetemeyeceksiniz. Bunu yalnızca başka bir yönetici geri alabilir.',
  pendingCount_one: '{{count}} başvuru bekliyor',
  pendingCount_other: '{{count}} başvuru bekliyor',
  reason: 'Gerekçe (isteğe bağlı)',
  reasonHint: 'Bu metin kendisine gösterilir.',
  reinstated: {
    action: 'Yeniden etkinleştir',
    done: '{{name}} yeniden etkinleştirildi.',
  },
  rejected: {
    action: 'Reddet',
    done: '{{name}} reddedildi.',
    message: 'Kurumunuza erişemez. Daha sonra yine de onaylayabilirsiniz.',
    title: '{{name}} reddedilsin mi?',
  },
  requestedAt: 'Başvuru: {{day}}, {{time}}',
  requests: 'Bekleyen başvurular · {{memberCount}}',
  role: 'Rol',
  roleHints: {
    admin: 'Ayrıca üyeleri ve ekipleri yönetir',
    dispatcher: 'Ayrıca operasyon açar ve görev verir',
    field: 'Görevleri kabul eder ve yürütür',
  },
  saved: 'Değişiklikler kaydedildi.',
  search: 'Üye ara',
  statusReason: 'Gerekçe: {{reason}}',
  suspended: {
    action: 'Askıya al',
    done: '{{name}} askıya alındı.',
    message: 'Erişimi hemen kesilir. Bitmemiş görevleri iptal edilir ve konumu artık paylaşılmaz.',
    title: '{{name}} askıya alınsın mı?',
  },
  team: 'Ekip',
  title: 'Üyeler',
};
