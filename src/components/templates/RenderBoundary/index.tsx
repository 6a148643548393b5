import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/molecules/ErrorState';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = { children: ReactNode };

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <View role="alert" style={[styles.page, { backgroundColor: colors.page }]}>
      <ErrorState
        message={t('common.renderFailedHint')}
        onRetry={() => resetErrorBoundary()}
        title={t('common.renderFailed')}
      />
    </View>
  );
}

/** Confines a render error to `children`. Without it, React unmounts the whole app. */
export function RenderBoundary({ children }: Props): ReactElement {
  return <ErrorBoundary FallbackComponent={RenderFailure}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
