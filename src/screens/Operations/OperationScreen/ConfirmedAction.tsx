import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';

type Props = {
  children?: ReactNode;
  label: string;
  message: string;
  onConfirm: () => Promise<boolean>;
  title: string;
};

/** A button for an irreversible action, which asks first and succeeds at most once. */
export function ConfirmedAction({
  children,
  label,
  message,
  onConfirm,
  title,
}: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => {
    setIsSheetVisible(false);
  };
  const { isSubmitting, submitOnce } = useSubmitOnce(closeSheet);

  return (
    <>
      <Button
        label={label}
        onPress={() => {
          setIsSheetVisible(true);
        }}
        variant="dangerOutline"
      />
      <ConfirmSheet
        confirmLabel={label}
        loading={isSubmitting}
        message={message}
        onClose={closeSheet}
        onConfirm={() => void submitOnce(onConfirm)}
        title={title}
        visible={isSheetVisible}
      >
        {children}
      </ConfirmSheet>
    </>
  );
}
