import type { Feature } from '../feature';
import { pushExpiryJob } from './expiry';
import { pushAccountStatus } from './kinds/accounts';
import { pushDropout, withdrawDropoutOnReassignment } from './kinds/dropouts';
import { pushOffer } from './kinds/offers';
import { pushEngagementEnd, pushOperationMove, pushTaskMove } from './kinds/standDowns';
import { startPushListeners } from './listeners';

export const pushesFeature: Feature = {
  changeHandlers: [
    pushAccountStatus,
    pushDropout,
    pushEngagementEnd,
    pushOffer,
    pushOperationMove,
    pushTaskMove,
    withdrawDropoutOnReassignment,
  ],
  jobs: [pushExpiryJob],
  routes: [],
  startListeners: startPushListeners,
};
