import type { ErrorCode } from '@domain/errors';

export const errors = {
  backup_request_cancelled: 'This backup request has been cancelled.',
  device_storage: 'Could not save on this device. Free up some space and try again.',
  email_taken: 'An account with this email already exists.',
  engagement_closed: 'This assignment was already answered or has ended.',
  forbidden: 'You do not have permission to do this.',
  id_taken: 'This conflicts with another record. Create it again.',
  internal_error: 'Something went wrong on the server. Try again.',
  invalid_input: 'Some details are not valid. Check them and try again.',
  invalid_photo: 'A photo is damaged or missing.',
  last_admin: 'The organization needs an admin. Make someone else an admin first.',
  layer_duplicate_columns:
    'The file has more than one latitude or longitude column. Keep one of each.',
  layer_empty: 'The file has no points, lines or areas that can be shown.',
  layer_malformed: 'The file is damaged, or is not the kind that its name says. Export it again.',
  layer_missing_columns:
    'No coordinate columns were found. Head them “lat” and “lng”, or “latitude” and “longitude”.',
  layer_not_utf8:
    'The file is not saved as UTF-8, so its letters would be garbled. Save it again as UTF-8; in Excel, choose “CSV UTF-8”.',
  layer_too_many_features: 'The file has more than 50,000 shapes. Split it into smaller files.',
  layer_unsupported_crs:
    'The file uses another coordinate system. Export it in WGS 84 (EPSG:4326).',
  layer_unsupported_format: 'Choose a GPX, KML, KMZ, GeoJSON or CSV file.',
  mail_unavailable:
    'The server cannot send email right now. Try again later, or contact your admin.',
  tls_required: 'This connection is not encrypted. Use the address that starts with https://.',
  wrong_password: 'This is not your current password.',
  wrong_sign_in_code: 'This code is wrong or no longer valid. Check it, or ask for a new one.',
  member_inactive: 'Your account is not active. Contact your admin.',
  member_status_conflict: 'This member’s status has changed in the meantime.',
  member_unavailable: 'This member cannot be assigned. Choose someone else.',
  no_connection: 'No connection',
  not_found: 'This is no longer available.',
  operation_closed: 'This operation has been closed.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  status_backward: 'The task is already past this step.',
  status_outdated: 'The task already has a newer status.',
  storage_unavailable: 'The server cannot save right now. Try again shortly.',
  task_finished: 'This task has already ended.',
  task_not_accepted: 'The task must be accepted first.',
  task_not_declined: 'Only a declined task can be dismissed.',
  task_reassigned: 'This task was already given to someone else.',
  unauthenticated: 'Your session has ended. Sign in again.',
  unknown_organization_code: 'Unknown organization code. Check it with your admin.',
  wrong_credentials: 'Wrong email or password.',
} satisfies Record<ErrorCode, string> & Record<string, string>;
