import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme/colors';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';

type Action = Pick<ComponentProps<typeof Button>, 'disabled' | 'label' | 'loading' | 'onPress'>;

type Props = {
  /** Shown between the heading and the buttons. */
  children?: ReactNode;
  icon: LucideIcon;
  /** Makes the heading a button that opens the subject. */
  onPress?: () => void;
  primaryAction?: Action;
  secondaryActions?: Action[];
  subtitle: string;
  title: string;
  tone: Tone;
};

export function AttentionCard({
  children,
  icon,
  onPress,
  primaryAction,
  secondaryActions = [],
  subtitle,
  title,
  tone,
}: Props): ReactElement {
  return (
    <Card aria-label={title} tone={tone}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        onPress={onPress}
        subtitle={subtitle}
        title={title}
      />
      {children}
      {(primaryAction !== undefined || secondaryActions.length > 0) && (
        <View style={styles.actions}>
          {primaryAction && <Button {...primaryAction} style={styles.action} />}
          {secondaryActions.map((action) => (
            <Button {...action} key={action.label} style={styles.action} variant="secondary" />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
