import type { Feature } from '../feature';
import { pushExpiryJob } from './expiry';
import { pushAccountStatus, withdrawPushesNamingDeletedMember } from './kinds/accounts';
import { pushAlert, withdrawAcknowledgedAlert } from './kinds/alerts';
import { pushBackupRequest } from './kinds/backupRequests';
import {
  pushDropout,
  withdrawDropoutOnDismissal,
  withdrawDropoutOnReassignment,
} from './kinds/dropouts';
import { pushMessage, withdrawReadMessage } from './kinds/messages';
import { pushOffer } from './kinds/offers';
import { withdrawOverduePush } from './kinds/overdueOffers';
import { pushEngagementEnd, pushOperationMove, pushTaskMove } from './kinds/standDowns';
import { startPushListeners } from './listeners';
import { testPageRoute } from './testPage';

export const pushesFeature: Feature = {
  changeHandlers: [
    pushAccountStatus,
    pushAlert,
    pushBackupRequest,
    pushDropout,
    pushEngagementEnd,
    pushMessage,
    pushOffer,
    pushOperationMove,
    pushTaskMove,
    withdrawAcknowledgedAlert,
    withdrawDropoutOnDismissal,
    withdrawDropoutOnReassignment,
    withdrawOverduePush,
    withdrawPushesNamingDeletedMember,
    withdrawReadMessage,
  ],
  jobs: [pushExpiryJob],
  routes: [testPageRoute],
  startListeners: startPushListeners,
};
