/** The system's notification tray, which outlives the app's processes. */
export function createTestNotifications() {
  const pushByTopic = new Map();
  const shownPushes = [];
  const soundedPushes = [];
  let actionHandler;
  let pressListener;

  return {
    adapter: {
      cancelNotification: async (topic) => void pushByTopic.delete(topic),
      getPermission: async () => 'granted',
      isSoundBlocked: () => false,
      playSound: async (push) => void soundedPushes.push(push),
      requestPermission: async () => 'granted',
      showNotification: async (push) => {
        pushByTopic.set(push.topic, push);
        shownPushes.push(push);
      },
      watchPresses: (listener, onAction) => {
        actionHandler = onAction;
        pressListener = listener;
      },
      watchSoundBlocked: () => () => undefined,
    },
    listVisiblePushes: () => [...pushByTopic.values()],
    pressAction: (kind, topic) => {
      pushByTopic.delete(topic);
      return actionHandler({ kind, topic });
    },
    pressNotification: (push) => pressListener(push.target),
    /** Every push that has been shown as a notification. */
    shownPushes,
    /** Every push that has rung in the foreground. */
    soundedPushes,
  };
}
