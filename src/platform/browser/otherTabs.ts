import type { OtherTabs, TabEvent, Unsubscribe } from '../types';

export function createOtherTabs(databaseName: string): OtherTabs {
  const channel = new BroadcastChannel(databaseName);
  return {
    sendEvent: (event) => channel.postMessage(event),
    watchEvent: (event, listener): Unsubscribe => {
      const handleMessage = ({ data }: MessageEvent<TabEvent>): void => {
        if (data === event) {
          listener();
        }
      };
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
