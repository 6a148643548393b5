import { useCommand } from '../outbox/useCommand';
import { useStoreSelector } from '../runtime/useStoreSelector';

interface LocationDisclosure {
  answerDisclosure: (isAccepted: boolean) => Promise<boolean>;
  isPending: boolean;
}

export function useLocationDisclosure(): LocationDisclosure {
  return {
    answerDisclosure: useCommand('answerLocationDisclosure'),
    isPending: useStoreSelector((state) => state.deviceStatus.isLocationDisclosurePending),
  };
}
