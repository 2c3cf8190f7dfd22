import {
  buildFormView,
  getBannerText,
  LANGUAGE,
  LOADING_VIEW,
  MESSAGES,
  REJECTED_VIEWS_BY_CODE,
  UNREACHABLE_VIEW,
} from './set-password-views.js';

const REQUEST_TIMEOUT_MS = 10_000;

const token = new URLSearchParams(location.hash.slice(1)).get('token');
const getElement = (id) => document.getElementById(id);
const passwordInput = getElement('password');
const submitButton = getElement('submit-button');

/** Resolves to `{ reply }` or `{ errorCode }`. `path` is relative, as PUBLIC_URL may have a path. */
async function postJson(path, body) {
  try {
    const response = await fetch(path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      // Safari before version 16 has no AbortSignal.timeout.
      signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS),
    });
    const reply = response.status === 204 ? {} : await response.json();
    return response.ok ? { reply } : { errorCode: reply.code };
  } catch {
    return { errorCode: 'NETWORK_ERROR' };
  }
}

/** Fills in the text that is the same in every view. */
function translatePage() {
  document.documentElement.lang = LANGUAGE;
  for (const element of document.querySelectorAll('[data-text]')) {
    element.textContent = MESSAGES[element.dataset.text];
  }
  for (const element of document.querySelectorAll('[data-label]')) {
    element.setAttribute('aria-label', MESSAGES[element.dataset.label]);
  }
}

function showView({ state, heading, description }) {
  getElement('page').dataset.state = state;
  getElement('heading').textContent = heading;
  getElement('description').textContent = description;
  // The focused control may have been hidden, and screen readers announce the focused heading.
  getElement('heading').focus();
}

function showErrors({ fieldError = '', bannerText = '' }) {
  const hint = getElement('password-hint');
  hint.hidden = hint.textContent === fieldError;
  getElement('password-error').textContent = fieldError;
  getElement('banner').textContent = bannerText;
  passwordInput.setAttribute('aria-invalid', String(fieldError !== ''));
  if (fieldError) passwordInput.focus();
}

async function submitPassword({ isReset, passwordField, submitLabel, doneView }) {
  // Errors stay until the reply: removing them would move the app link under a second tap.
  submitButton.disabled = true;
  submitButton.textContent = MESSAGES.saving;
  const password = passwordInput.value;
  const { reply, errorCode } = await postJson('auth/set-password', { token, password });
  // Only the app uses auth sessions.
  if (reply) await postJson('auth/logout', { refreshToken: reply.refreshToken });
  submitButton.disabled = false;
  submitButton.textContent = submitLabel;

  // A reset is stored even if the account has no membership to sign in to.
  if (reply || (isReset && errorCode === 'NO_BUSINESS_ACCOUNT')) {
    showView(doneView);
  } else if (errorCode in REJECTED_VIEWS_BY_CODE) {
    showView(REJECTED_VIEWS_BY_CODE[errorCode]);
  } else if (errorCode in passwordField.errorsByCode) {
    showErrors({ fieldError: passwordField.errorsByCode[errorCode] });
  } else {
    showErrors({ bannerText: getBannerText(errorCode) });
  }
}

function showForm(formView) {
  const { email, passwordField, submitLabel } = formView;
  getElement('email').value = email;
  getElement('password-label').textContent = passwordField.label;
  getElement('password-hint').textContent = passwordField.hint;
  getElement('app-form-link').href = `awning://set-password?${new URLSearchParams({ token })}`;
  passwordInput.autocomplete = passwordField.autocomplete;
  submitButton.textContent = submitLabel;
  getElement('form').addEventListener('submit', (event) => {
    event.preventDefault();
    submitPassword(formView);
  });
  showView(formView);
}

async function inspectLink() {
  showView(LOADING_VIEW);
  const { reply, errorCode } = await postJson('auth/inspect-link', { token });
  if (reply) showForm(buildFormView(reply));
  else if (errorCode === 'VALIDATION_FAILED') showView(REJECTED_VIEWS_BY_CODE.INVALID_LINK);
  else showView(REJECTED_VIEWS_BY_CODE[errorCode] ?? UNREACHABLE_VIEW);
}

function togglePasswordVisibility({ currentTarget: button }) {
  const wasMasked = passwordInput.type === 'password';
  passwordInput.type = wasMasked ? 'text' : 'password';
  button.setAttribute('aria-pressed', String(wasMasked));
}

passwordInput.addEventListener('input', () => showErrors({}));
getElement('visibility-button').addEventListener('click', togglePasswordVisibility);
getElement('retry-button').addEventListener('click', inspectLink);
// Opening another link in the same tab changes only the fragment, which does not load the page.
window.addEventListener('hashchange', () => location.reload());
translatePage();
inspectLink();
