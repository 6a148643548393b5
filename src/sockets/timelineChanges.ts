import type { AppSocket } from './createSocket';

/** Returns the function that unsubscribes. */
export function subscribeToTimeline(
  socket: AppSocket,
  operationId: string,
  onChange: () => void,
): () => void {
  const handleChange = (change: { operation_id: string }): void => {
    if (change.operation_id === operationId) {
      onChange();
    }
  };
  socket.on('timeline:change', handleChange);
  return () => {
    socket.off('timeline:change', handleChange);
  };
}
