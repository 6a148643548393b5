import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@domain/geo';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { rankMembers } from '@/hooks/dispatch/rankMembers';
import { useConnectedMemberIds } from '@/hooks/dispatch/useConnectedMemberIds';
import type { RecipientSelection } from '@/hooks/dispatch/useRecipientSelection';
import { useSuggestions } from '@/hooks/dispatch/useSuggestions';

import { DutyNotices } from './DutyNotices';
import { MemberOption } from './MemberOption';

type Props = { selection: RecipientSelection; target: Coordinates | null };

const MAX_OTHER_SELECTED_ROWS = 10;

/** The top suggestions, for a scrolling form. A selected member stays listed when the ranking changes. */
export function NearestMembers({ selection, target }: Props): ReactElement {
  const { t } = useTranslation();
  const connectedMemberIds = useConnectedMemberIds();
  const { isLoading, suggestions } = useSuggestions(target);
  const { nearest, others } = rankMembers(selection.members, suggestions);
  const otherSelected = others
    .filter(({ id }) => selection.selectedMemberIds.has(id))
    .slice(0, MAX_OTHER_SELECTED_ROWS);

  function getEmptyMessage(): string {
    if (target === null) {
      return t('suggestions.needsTarget');
    }
    if (isLoading) {
      return t('suggestions.loading');
    }
    return t(suggestions ? 'suggestions.empty' : 'suggestions.unavailable');
  }

  return (
    <View aria-label={t('suggestions.title')} role="group" style={styles.list}>
      <AppText color="mutedText" variant="label">
        {t('suggestions.title')}
      </AppText>
      {nearest.length === 0 && (
        <AppText color="mutedText" variant="caption">
          {getEmptyMessage()}
        </AppText>
      )}
      {[...nearest, ...otherSelected].map((member) => (
        <MemberOption
          isConnected={connectedMemberIds?.has(member.id)}
          isSingleChoice={false}
          key={member.id}
          member={member}
          selection={selection}
        />
      ))}
      <DutyNotices selection={selection} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
