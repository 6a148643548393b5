import type { TFunction } from 'i18next';

import { isRadioEntry, type TimelineEntry } from '@domain/timeline';

/** One line of text, without the time. A member for whom `getMemberName` has no name is a former member. */
export function describeTimelineEntry(
  t: TFunction,
  entry: TimelineEntry,
  getMemberName: (memberId: string) => string | undefined,
): string {
  function formatName(memberId: null | string): string {
    const name = memberId === null ? '' : (getMemberName(memberId) ?? '');
    return name === '' ? t('common.formerMember') : name;
  }

  const values = {
    actor: formatName(entry.actor_id),
    count: entry.count ?? 0,
    member: formatName(entry.member_id),
    previousMember: formatName(entry.previous_member_id),
    task: entry.task_title,
    text: entry.text,
  };
  if (entry.kind === 'member_offered' && entry.count !== null) {
    return t('timeline.groupedOffers', values);
  }
  const description = t(`timeline.kinds.${entry.kind}`, values);
  return isRadioEntry(entry) ? `${description} · ${t('timeline.byRadio', values)}` : description;
}
