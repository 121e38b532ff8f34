/** One sentence for each error code, whether the server, core or the device raised it. */
export const errors = {
  unknown: 'Something went wrong. Try again.',
  unreachable: 'Can’t reach Mynah. Check your connection and try again.',
  timeout: 'Mynah is taking too long to answer. Try again.',
  unavailable: 'Mynah is having trouble right now. Try again in a moment.',
  unauthorized: 'Sign in to continue.',
  forbidden: 'Your account isn’t allowed to do that.',
  not_found: 'We couldn’t find that. It may have been deleted.',
  rate_limited: 'That was too many tries. Wait a little and try again.',
  internal: 'Something went wrong on our side. Try again.',
  too_large: 'That is too large to send.',
  code_wrong: 'That code isn’t right. Check the newest email and try again.',
  code_expired: 'That code no longer works. Ask for a new one.',
  mail_failed: 'We couldn’t send the email. Check the address and try again.',
  episode_deleted: 'That episode has been deleted.',
  storage_full: 'Couldn’t save on this device. Free some space and try again.',
};
