const RANK_BY_STATUS = {
  offered: 0,
  accepted: 1,
  en_route: 2,
  on_scene: 3,
  cancelled: 4,
  completed: 4,
  declined: 4,
};

/** Collects in `regressions` every change of a task's status that is not a step forward. */
export function createStatusMonitor() {
  const regressions = [];
  const cleanups = [];

  const createObserver = (source) => {
    const statusByTaskId = new Map();
    return ({ id, status }) => {
      const previous = statusByTaskId.get(id) ?? status;
      if (status !== previous && RANK_BY_STATUS[status] <= RANK_BY_STATUS[previous]) {
        regressions.push(`${source}: task ${id} went from ${previous} to ${status}`);
      }
      statusByTaskId.set(id, status);
    };
  };
  const observeServerTask = createObserver('server');

  return {
    regressions,
    stop: () => cleanups.forEach((cleanUp) => cleanUp()),
    /** Covers one process of the app. The next one may start from an older stored cache. */
    watchDevice: ({ device, name }) => {
      const { store } = device.runtime;
      const observeTask = createObserver(name);
      cleanups.push(
        store.subscribe(() =>
          Object.values(store.getState().cache.replica.rows.tasks).forEach(observeTask),
        ),
      );
    },
    watchServer: ({ services: { events } }) => {
      const handleChange = ({ name, row }) => {
        if (name === 'tasks') {
          observeServerTask(row);
        }
      };
      events.on('rowChanged', handleChange);
      cleanups.push(() => events.off('rowChanged', handleChange));
    },
  };
}
