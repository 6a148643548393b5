import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

interface SystemSetting<Value> {
  refreshValue: () => void;
  /** Undefined until the system has answered. */
  value: undefined | Value;
}

/** Reads a value that the member can change outside the app. Callers with one `name` share it. */
export function useSystemSetting<Value>(
  name: string,
  readValue: () => Promise<Value>,
): SystemSetting<Value> {
  const { data, refetch } = useQuery({
    gcTime: Infinity,
    queryFn: () => readValue(),
    queryKey: ['systemSetting', name],
  });
  const refreshValue = useCallback(() => void refetch(), [refetch]);

  // `active` follows both the system settings and an iOS permission dialog.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        refreshValue();
      }
    });
    return () => subscription.remove();
  }, [refreshValue]);

  return { refreshValue, value: data };
}
