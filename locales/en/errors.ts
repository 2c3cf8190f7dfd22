import type { ErrorCode } from '@/types/api';

const serverErrors = {
  VALIDATION_FAILED: "That doesn't look right. Check it and try again.",
  FORBIDDEN: "You don't have access to this.",
  NOT_FOUND: "We couldn't find that. It may have been removed.",
  REQUEST_TOO_LARGE: "That's too much to send at once. The limit is 1 MB.",
  INTERNAL_ERROR: 'Something went wrong on our side. Try again in a moment.',
  SERVICE_UNAVAILABLE: 'Awning is unavailable right now. Try again in a moment.',

  // Accounts
  INVALID_CREDENTIALS: "That email and password don't match.",
  INVALID_TOKEN: "You've been signed out. Sign in again.",
  INVALID_LINK: 'It has expired, has been used, or was replaced by a newer one.',
  NO_BUSINESS_ACCOUNT: 'No business account. Ask your employer to invite or reactivate you.',
  TOO_MANY_ATTEMPTS: 'Too many attempts. Wait 15 minutes and try again.',
  WRONG_PASSWORD: "That isn't your current password.",
  SIGN_IN_REQUIRED: 'That business has signed you out. Sign out and sign in again to open it.',

  // Stores and members
  UNKNOWN_TIMEZONE: 'Choose a time zone from the list.',
  DUPLICATE_MEMBER: '%{memberName} is already on the team with this address.',
  DUPLICATE_DEACTIVATED_MEMBER:
    '%{memberName} has this address and is deactivated. Reactivate them instead.',
  INVITATION_ALREADY_ACCEPTED: 'They have already accepted the invitation.',
  MEMBER_DEACTIVATED: 'This person is deactivated. Reactivate them first.',
  LAST_OWNER: 'A business needs an owner. Make someone else an owner first.',

  // Shifts
  LOCAL_TIME_SKIPPED: "The clocks went forward that night, so this time didn't exist.",
  TIME_IN_FUTURE: "This time hasn't happened yet.",
  CLOCK_OUT_NOT_AFTER_CLOCK_IN: 'The end time must be after the start time.',
  SHIFT_TOO_LONG: 'A shift can last at most 24 hours.',
  SHIFT_OVERLAP: 'This overlaps another shift at %{storeName}.',
  SHIFT_NOT_OPEN: 'This shift has already ended.',
  SHIFT_NOT_CLOSED: 'Only a finished shift can be confirmed.',
  SHIFT_VOID: "This shift has been voided, so it can't be changed.",
  OWN_SHIFT: 'Another manager or the owner confirms your own shifts.',
  SHIFT_NEEDS_ATTENTION: 'The owner needs to check this shift first.',

  // Correction requests
  CORRECTION_UNCHANGED: 'These are the times the shift already has.',
  CORRECTION_ALREADY_PENDING: "You've already asked about this shift. Wait for the owner's answer.",
  CORRECTION_ALREADY_REVIEWED: 'This request has already been answered.',

  // Pay periods
  PAY_PERIOD_CLOSED: 'This would change wages in a closed pay period. The owner can reopen it.',
  PAY_PERIOD_NOT_CLOSED: 'This pay period has already been reopened.',
  PAY_PERIOD_NOT_ENDED: 'A pay period can be closed only after its last day.',
  PAY_PERIOD_OVERLAP: 'Some of these days are already in a closed pay period.',
  PAY_PERIOD_UNRESOLVED: 'Sort out the open shifts, long shifts and requests in these dates first.',

  // Deliveries
  DELIVERY_CONFLICT: 'A different version of this delivery has already been sent.',
  CORRECTED_DELIVERY_NOT_FOUND: "We couldn't find the delivery that this one corrects.",
  OWN_DELIVERY: 'Waiting for another manager or the owner',
  ALREADY_VERIFIED: '%{verifiedByName} has already verified this delivery.',
  LINE_NOT_COUNTED: 'Enter what arrived for every line.',
  UNKNOWN_LINE: "One of these lines isn't part of this delivery.",
  DUPLICATE_LINE: 'The same item appears twice.',
  PRODUCT_ALREADY_LISTED: 'That item is already on this delivery.',
  TOO_MANY_LINES: 'A delivery can have at most 1,000 lines.',

  // Finance
  FINANCE_ENTRY_CONFLICT: 'This entry was already saved with other details. Edit it from the list.',

  // Kiosks
  INVALID_KIOSK_CREDENTIAL: 'This kiosk has been turned off.',

  // Clock
  INVALID_CODE: "That isn't a clock-in code",
  WRONG_ORG: 'Not your organisation',
  CODE_EXPIRED: 'Code expired, scan again',
  DOUBLE_SCAN: 'Wait a minute before you scan again.',
  STORE_ARCHIVED: 'This store is archived',
} satisfies Record<ErrorCode, string>;

export const errors = {
  ...serverErrors,
  NETWORK_ERROR: "Can't reach Awning. Check your connection and try again.",
  TIMEOUT: 'Awning took too long to answer. Check your connection and try again.',
  UNEXPECTED_ERROR: 'Something went wrong. Try again.',
};
