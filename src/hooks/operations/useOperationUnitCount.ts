import { useRows } from '@/hooks/rows/useRows';

export function useOperationUnitCount(operationId: string): number {
  const units = useRows('units');
  return units.filter(({ operation_ids }) => operation_ids.includes(operationId)).length;
}
