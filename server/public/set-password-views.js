// The user text of each view. `state` selects the visible elements; see set-password.css.

const PASSWORD_LENGTH_HINT = 'Use 8 to 128 characters.';
const WRONG_PASSWORD_TEXT = "That isn't the password of this account.";

const NEW_PASSWORD_FIELD = {
  label: 'New password',
  autocomplete: 'new-password',
  hint: PASSWORD_LENGTH_HINT,
  errorsByCode: { VALIDATION_FAILED: PASSWORD_LENGTH_HINT },
};

const CURRENT_PASSWORD_FIELD = {
  label: 'Your Awning password',
  autocomplete: 'current-password',
  hint: "Can't remember it? Choose “Forgot password” in the app, then open this link again.",
  errorsByCode: {
    VALIDATION_FAILED: WRONG_PASSWORD_TEXT,
    INVALID_CREDENTIALS: WRONG_PASSWORD_TEXT,
  },
};

export const SAVING_LABEL = 'Saving…';

export const LOADING_VIEW = { state: 'loading', heading: '', description: '' };

export const UNREACHABLE_VIEW = {
  state: 'unreachable',
  heading: "Can't reach Awning",
  description: 'Check your connection and try again.',
};

/** The views for the error codes after which the link cannot be used. */
export const REJECTED_VIEWS_BY_CODE = {
  INVALID_LINK: {
    state: 'rejected',
    heading: 'This link no longer works',
    description:
      'It has expired, was already used, or was replaced by a newer email. For a new link, choose “Forgot password” in the app or ask your employer to invite you again.',
  },
  NO_BUSINESS_ACCOUNT: {
    state: 'rejected',
    heading: 'No business account',
    description: 'This invitation was withdrawn. Ask your employer for a new one.',
  },
};

export function getBannerText(errorCode) {
  return errorCode === 'TOO_MANY_ATTEMPTS'
    ? 'Too many attempts. Wait 15 minutes, then try again.'
    : "Can't reach Awning. Check your connection and try again.";
}

/** Returns the form for a reply of POST /auth/inspect-link, with the view that follows it. */
export function buildFormView({ email, organisationName, requiresCurrentPassword }) {
  const formView = { state: 'form', email, passwordField: NEW_PASSWORD_FIELD };
  const doneView = {
    state: 'done',
    description: `Open Awning on your phone and sign in as ${email}.`,
  };

  if (organisationName === null) {
    return {
      ...formView,
      isReset: true,
      heading: 'Choose a new password',
      description: 'This signs you out on all your devices.',
      submitLabel: 'Save password',
      doneView: { ...doneView, heading: 'Password changed' },
    };
  }

  const heading = `Join ${organisationName}`;
  const joinedView = { ...doneView, heading: `You've joined ${organisationName}` };
  if (requiresCurrentPassword) {
    return {
      ...formView,
      heading,
      description: 'You already use Awning. Enter your password to add this business.',
      passwordField: CURRENT_PASSWORD_FIELD,
      submitLabel: 'Accept the invitation',
      doneView: {
        ...joinedView,
        description: 'Open Awning on your phone. You can switch between businesses in Settings.',
      },
    };
  }
  return {
    ...formView,
    heading,
    description: 'Choose a password for your Awning account.',
    submitLabel: 'Set password',
    doneView: joinedView,
  };
}
