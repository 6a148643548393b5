import type { PushGatewayFactory, PushHandler, PushMessage } from '../push';

export const createSocketPushGateway: PushGatewayFactory = (socket) => {
  let handleMessage: PushHandler | undefined;
  let unsentToken: null | string = null;

  const sendToken = (): void => {
    if (unsentToken !== null && socket.connected) {
      socket.emit('push:register', unsentToken, () => {
        unsentToken = null;
      });
    }
  };
  const deliverMessage = (message: PushMessage, acknowledge: () => void): void => {
    // Without an ack, the server sends the message again on the next connect.
    handleMessage?.(message).then(acknowledge, () => undefined);
  };

  return {
    onMessage: (handler) => {
      handleMessage = handler;
    },
    register: (token) => {
      unsentToken = token;
      socket.on('connect', sendToken);
      socket.on('push', (push, acknowledge) => {
        deliverMessage({ kind: 'push', push }, acknowledge);
      });
      socket.on('push:withdraw', ({ topic }, acknowledge) => {
        deliverMessage({ kind: 'withdrawal', topic }, acknowledge);
      });
      sendToken();
    },
    unregister: () => {
      socket.off('connect', sendToken).off('push').off('push:withdraw');
    },
  };
};
