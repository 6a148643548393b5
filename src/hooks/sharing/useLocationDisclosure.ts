import { useCommand } from '../outbox/useCommand';
import { useAppSelector } from '../runtime/useAppSelector';

interface LocationDisclosure {
  answerDisclosure: (isAccepted: boolean) => Promise<boolean>;
  isPending: boolean;
}

export function useLocationDisclosure(): LocationDisclosure {
  return {
    answerDisclosure: useCommand('answerLocationDisclosure'),
    isPending: useAppSelector((state) => state.deviceStatus.isLocationDisclosurePending),
  };
}
