// The content of each view. `state` selects the visible elements; see set-password.css.
import { MESSAGES_BY_LANGUAGE } from './set-password-messages.js';

const linkLanguage = new URLSearchParams(location.search).get('lang');

/** The link names the language, so that it is also known once the token has expired. */
export const LANGUAGE = Object.keys(MESSAGES_BY_LANGUAGE).includes(linkLanguage)
  ? linkLanguage
  : 'en';

export const MESSAGES = MESSAGES_BY_LANGUAGE[LANGUAGE];

const NEW_PASSWORD_FIELD = {
  label: MESSAGES.newPassword,
  autocomplete: 'new-password',
  hint: MESSAGES.passwordLength,
  errorsByCode: { VALIDATION_FAILED: MESSAGES.passwordLength },
};

const CURRENT_PASSWORD_FIELD = {
  label: MESSAGES.currentPassword,
  autocomplete: 'current-password',
  hint: MESSAGES.currentPasswordHint,
  errorsByCode: {
    VALIDATION_FAILED: MESSAGES.wrongPassword,
    INVALID_CREDENTIALS: MESSAGES.wrongPassword,
  },
};

export const LOADING_VIEW = { state: 'loading', heading: '', description: '' };

export const UNREACHABLE_VIEW = {
  state: 'unreachable',
  heading: MESSAGES.unreachableHeading,
  description: MESSAGES.unreachableDescription,
};

/** The views for the error codes after which the link cannot be used. */
export const REJECTED_VIEWS_BY_CODE = {
  INVALID_LINK: {
    state: 'rejected',
    heading: MESSAGES.invalidLinkHeading,
    description: MESSAGES.invalidLinkDescription,
  },
  NO_BUSINESS_ACCOUNT: {
    state: 'rejected',
    heading: MESSAGES.withdrawnHeading,
    description: MESSAGES.withdrawnDescription,
  },
};

export function getBannerText(errorCode) {
  return errorCode === 'TOO_MANY_ATTEMPTS' ? MESSAGES.tooManyAttempts : MESSAGES.unreachable;
}

/** Returns the form for a reply of POST /auth/inspect-link, with the view that follows it. */
export function buildFormView({ email, organisationName, requiresCurrentPassword }) {
  const formView = { state: 'form', email, passwordField: NEW_PASSWORD_FIELD };
  const doneView = { state: 'done', description: MESSAGES.formatSignInDescription(email) };

  if (organisationName === null) {
    return {
      ...formView,
      isReset: true,
      heading: MESSAGES.resetHeading,
      description: MESSAGES.resetDescription,
      submitLabel: MESSAGES.savePassword,
      doneView: { ...doneView, heading: MESSAGES.passwordChanged },
    };
  }

  const heading = MESSAGES.formatJoinHeading(organisationName);
  const joinedView = { ...doneView, heading: MESSAGES.formatJoinedHeading(organisationName) };
  if (requiresCurrentPassword) {
    return {
      ...formView,
      heading,
      description: MESSAGES.existingAccountDescription,
      passwordField: CURRENT_PASSWORD_FIELD,
      submitLabel: MESSAGES.acceptInvitation,
      doneView: { ...joinedView, description: MESSAGES.switchDescription },
    };
  }
  return {
    ...formView,
    heading,
    description: MESSAGES.newAccountDescription,
    submitLabel: MESSAGES.setPassword,
    doneView: joinedView,
  };
}
