import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@domain/members';
import { SPACING } from '@/assets/theme/metrics';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SearchField } from '@/components/molecules/SearchField';
import { VirtualList } from '@/components/molecules/VirtualList';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useMemberList } from '@/hooks/members/useMemberList';
import { usePendingMemberCount } from '@/hooks/members/usePendingMemberCount';

import { DeactivationSheet } from '../DeactivationSheet';
import { ApplicantCard } from './ApplicantCard';
import { MemberCard } from './MemberCard';

export function MemberList(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [memberToReject, setMemberToReject] = useState<Member | null>(null);
  const members = useMemberList(query);
  const isDoubleTapWindow = useIsDoubleTapWindow(String(usePendingMemberCount()));
  const applicantCount = members.filter(({ status }) => status === 'pending').length;

  const renderMember = ({ index, item }: { index: number; item: Member }): ReactElement => (
    <View style={styles.item}>
      {index === 0 && applicantCount > 0 && (
        <SectionTitle title={t('members.requests', { memberCount: applicantCount })} />
      )}
      {index === applicantCount && (
        <SectionTitle
          title={t('members.everyone', { memberCount: members.length - applicantCount })}
        />
      )}
      {item.status === 'pending' ? (
        // The key keeps a recycled row from showing another applicant's error.
        <ApplicantCard
          disabled={isDoubleTapWindow}
          key={item.id}
          member={item}
          onReject={() => setMemberToReject(item)}
        />
      ) : (
        <MemberCard member={item} />
      )}
    </View>
  );

  return (
    <>
      <SearchField label={t('members.search')} onChangeText={setQuery} value={query} />
      <VirtualList
        data={members}
        ListEmptyComponent={
          <EmptyState
            hint={t('members.noMatchesHint')}
            icon={SearchX}
            title={t('members.noMatches')}
          />
        }
        renderItem={renderMember}
      />
      {memberToReject && (
        <DeactivationSheet
          member={memberToReject}
          onClose={() => setMemberToReject(null)}
          status="rejected"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm },
});
