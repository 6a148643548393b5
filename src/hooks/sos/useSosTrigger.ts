import { useCommand } from '@/hooks/outbox/useCommand';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { sosActions } from '@/store/slices/sos';

interface SosTrigger {
  closeConfirmation: () => void;
  isConfirmationOpen: boolean;
  openConfirmation: () => void;
  sendSos: () => void;
}

export function useSosTrigger(): SosTrigger {
  const { store } = useRuntime();
  const raiseSos = useCommand('raiseSos');
  const closeConfirmation = (): void => void store.dispatch(sosActions.confirmationToggled(false));
  return {
    closeConfirmation,
    isConfirmationOpen: useStoreSelector((state) => state.sos.isConfirmationOpen),
    openConfirmation: () => void store.dispatch(sosActions.confirmationToggled(true)),
    sendSos: () => {
      closeConfirmation();
      void raiseSos();
    },
  };
}
