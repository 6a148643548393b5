import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@domain/members';
import { MINUTE_MS } from '@domain/time';
import { SPACING } from '@/assets/theme/metrics';
import { Avatar } from '@/components/atoms/Avatar';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { FieldError } from '@/components/atoms/FieldError';
import { InfoLine } from '@/components/atoms/InfoLine';
import { ListRow } from '@/components/molecules/ListRow';
import { useMemberUpdate } from '@/hooks/members/useMemberUpdate';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { disabled: boolean; member: Member; onReject: () => void };

export function ApplicantCard({ disabled, member, onReject }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime, formatDay } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  const { errorMessage, isPending, submitWrite } = useMemberUpdate(member.id);
  const { created_at, email, full_name: name } = member;

  const approveApplicant = (): void => {
    void submitWrite({ status: 'active' }, t('members.approved.done', { name }));
  };

  return (
    <Card aria-label={name} tone="warning">
      <ListRow leading={<Avatar name={name} />} subtitle={email} title={name} />
      <InfoLine
        color="mutedText"
        icon={Clock}
        size="small"
        text={t('members.requestedAt', {
          day: formatDay(created_at, nowMs),
          time: formatClockTime(created_at),
        })}
      />
      <View style={styles.actions}>
        <Button
          disabled={disabled || isPending}
          label={t('members.rejected.action')}
          onPress={onReject}
          style={styles.action}
          variant="secondary"
        />
        <Button
          disabled={disabled}
          label={t('members.approved.action')}
          loading={isPending}
          onPress={approveApplicant}
          style={styles.action}
        />
      </View>
      <FieldError message={errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.md },
});
