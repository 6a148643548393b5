import { getNextStatus } from '@domain/tasks';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { START } from '../support/apiClient';
import { createRowCounter, recordWrite } from './recordWrite';

const LATITUDE_STEP = 0.001;
const MIN_CLOCK_LEAD_MS = 20 * SECOND_MS;

const listEngagements = ({ device, member }, state) =>
  device
    .listRows('engagements')
    .filter((row) => row.member_id === member.id && row.state === state);

const createEngagementCounter = ({ id }, isMatch) =>
  createRowCounter('engagements', (row) => row.id === id && isMatch(row));

function withdrawConsent(user, isAffected) {
  user.acceptedOffers = user.acceptedOffers.filter((offer) => !isAffected(offer));
}

/** A reading's latitude is unique for its user, and so identifies it among the stored fixes. */
async function recordReading(user, { clock }) {
  const { acceptedOffers, device, isSharingEnabled, readings } = user;
  const lat = START.lat + readings.length * LATITUDE_STEP;
  // Longer than the fix cadence, so that the tracker queues every reading that it takes.
  await device.emitReadingAfter(1.5 * MINUTE_MS, { lat });
  const fix = device.getSession().tracker.findLatestFix();
  readings.push({
    emittedAtMs: clock.now(),
    // True from a forward step of the device's clock until its next sync.
    isClockAhead:
      user.hasClockSteppedForward && device.runtime.clock.now() > clock.now() + MIN_CLOCK_LEAD_MS,
    isConsented: isSharingEnabled && acceptedOffers.length > 0,
    lat,
    queuedFix: fix?.lat === lat ? fix : null,
  });
}

/** The member's actions that give, use or withdraw consent. */
export const ENGAGEMENT_ACTIONS = {
  acceptOffer: {
    listTargets: (user) => listEngagements(user, 'offered'),
    runAction: (user, offer) => {
      user.acceptedOffers.push(offer);
      return recordWrite(
        user,
        ['acceptOffer', offer],
        createEngagementCounter(offer, (row) => row.accepted_at),
      );
    },
    weight: 14,
  },
  advanceTask: {
    listTargets: ({ device }) =>
      device.listRows('tasks').filter(({ status }) => getNextStatus(status)),
    runAction: (user, task) => {
      const status = getNextStatus(task.status);
      if (status === 'completed') {
        withdrawConsent(user, ({ task_id }) => task_id === task.id);
      }
      return recordWrite(
        user,
        ['changeTaskStatus', task, status],
        createRowCounter(
          'tasks',
          (row) => row.id === task.id && (row.status === status || row[`${status}_at`]),
        ),
      );
    },
    weight: 10,
  },
  declineOffer: {
    listTargets: (user) => listEngagements(user, 'offered'),
    runAction: (user, offer) =>
      recordWrite(
        user,
        ['declineOffer', offer, 'Too far'],
        createEngagementCounter(offer, ({ state }) => state === 'declined'),
      ),
  },
  emitReading: {
    listTargets: (_user, { server }) => [server],
    runAction: recordReading,
    weight: 7,
  },
  leaveEngagement: {
    listTargets: (user) => listEngagements(user, 'accepted'),
    runAction: (user, engagement) => {
      withdrawConsent(user, ({ id, operation_id }) =>
        engagement.task_id === null
          ? operation_id === engagement.operation_id
          : id === engagement.id,
      );
      return recordWrite(
        user,
        ['leaveEngagement', engagement],
        createEngagementCounter(engagement, ({ state }) => state === 'ended'),
      );
    },
    weight: 2,
  },
  toggleSharing: {
    listTargets: ({ isSharingEnabled }) => [!isSharingEnabled],
    runAction: (user, isEnabled) => {
      user.isSharingEnabled = isEnabled;
      return recordWrite(
        user,
        ['setSharingEnabled', isEnabled],
        // A later switch replaces this one, so the server must hold the user's last.
        createRowCounter(
          'members',
          (row) =>
            row.id === user.member.id && Boolean(row.sharing_enabled) === user.isSharingEnabled,
        ),
      );
    },
    weight: 3,
  },
};
