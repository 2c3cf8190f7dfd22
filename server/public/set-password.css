* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  gap: 32px;
  min-height: 100dvh;
  padding: clamp(24px, 20vh - 80px, 112px) 16px 32px;
  background: var(--background);
  color: var(--text-muted);
  font:
    1rem/1.375 Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
  width: 100%;
  max-width: 400px;
  margin-inline: auto;
}

header,
footer {
  text-align: center;
}

header {
  margin-bottom: 32px;
}

h1 {
  margin: 20px 0 8px;
  color: var(--text);
  font-size: 1.75rem;
  line-height: 1.22;
  text-wrap: balance;
}

h1:focus-visible {
  outline: none;
}

footer,
label,
.field-message {
  font-size: 0.8125rem;
}

.logo {
  position: relative;
  width: fit-content;
  margin-inline: auto;
}

.logo img {
  display: block;
  border-radius: 28px;
  box-shadow: 0 8px 24px var(--logo-shadow);
}

.icon {
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge {
  position: absolute;
  inset: auto -14px -10px auto;
  width: 44px;
  padding: 7px;
  border: 4px solid var(--background);
  border-radius: 50%;
  background: var(--warning) padding-box;
  color: var(--background);
  stroke-width: 3;
}

[data-state='done'] .badge {
  background-color: var(--success);
}

.field-group {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.field-group:has(input:focus) {
  border-color: var(--primary);
}

.field-group:has(input[aria-invalid='true']) {
  border-color: var(--danger);
}

.field {
  display: flex;
  align-items: center;
}

.field + .field {
  border-top: 1px solid var(--border);
}

label {
  flex: 1;
  min-width: 0;
  padding: 11px 16px;
}

label:focus-within {
  color: var(--primary);
}

label:has([aria-invalid='true']),
#password-error {
  color: var(--danger);
}

input {
  display: block;
  width: 100%;
  padding: 0;
  border: 0;
  background: none;
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  text-overflow: ellipsis;
}

input:focus-visible {
  outline: none;
}

#visibility-button {
  display: grid;
  width: 44px;
  margin-right: 6px;
  padding: 11px;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  cursor: pointer;
}

#visibility-button:active {
  background: var(--surface-muted);
}

.field-message:not(:empty) {
  padding: 8px 16px 0;
}

#banner:not(:empty) {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--danger-container);
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

.button {
  display: block;
  width: 100%;
  margin-top: 16px;
  padding: 16px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.button:disabled {
  opacity: 0.75;
}

.text-button {
  margin-top: 8px;
  background: none;
  color: var(--primary);
}

.skeleton div {
  margin: 0 auto 16px;
  border-radius: 16px;
  background: var(--surface-muted);
}

.skeleton-heading {
  width: 64%;
  height: 26px;
}

.skeleton-description {
  width: 82%;
  height: 16px;
}

.skeleton .skeleton-fields {
  height: 127px;
  margin-top: 32px;
}

.skeleton .skeleton-button {
  height: 54px;
  border-radius: 27px;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.8s ease-in-out infinite alternate;
  }
}

main:not([data-state='loading']) .skeleton,
main:not([data-state='form']) form,
main:not([data-state='unreachable']) #retry-button,
main:not([data-state='done'], [data-state='rejected']) #app-link,
main:is([data-state='loading'], [data-state='form']) .badge,
main:not([data-state='done']) .success-mark,
main[data-state='done'] .warning-mark,
[aria-pressed='false'] .strike-mark {
  display: none;
}
