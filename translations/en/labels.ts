export const labels = {
  engagementState: {
    accepted: 'Accepted',
    declined: 'Declined',
    ended: 'Ended',
    offered: 'Awaiting answer',
  },
  incidentType: {
    fire: 'Fire',
    hazmat: 'Hazmat',
    medical: 'Medical',
    other: 'Other',
    rescue: 'Rescue',
  },
  memberStatus: {
    active: 'Active',
    pending: 'Pending',
    rejected: 'Rejected',
    suspended: 'Suspended',
  },
  priority: 'Priority {{priority}}',
  role: {
    admin: 'Admin',
    dispatcher: 'Dispatcher',
    field: 'Field member',
  },
  taskStatus: {
    accepted: 'Accepted',
    cancelled: 'Cancelled',
    completed: 'Completed',
    declined: 'Declined',
    en_route: 'En route',
    offered: 'Offered',
    on_scene: 'On scene',
  },
};
