import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import type { Operation } from '@domain/operations';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { selectOpenOperations } from '@/store/selectors/mapTargets';

/** The open operation whose screen was shown last, else the most urgent. */
export function useSelectedOperation(): Operation | undefined {
  const navigation = use(NavigationContainerRefContext);
  const [operationId, setOperationId] = useState<string>();

  useEffect(() => {
    function selectFromRoute(): void {
      const params: undefined | { operationId?: string } = navigation?.isReady()
        ? navigation.getCurrentRoute()?.params
        : undefined;
      setOperationId((current) => params?.operationId ?? current);
    }
    selectFromRoute();
    return navigation?.addListener('state', selectFromRoute);
  }, [navigation]);

  return useStoreSelector((state) => {
    const operations = selectOpenOperations(state);
    return operations.find(({ id }) => id === operationId) ?? operations[0];
  });
}
