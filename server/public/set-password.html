<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F6F2EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
    <meta name="robots" content="noindex" />
    <title data-text="pageTitle">Awning</title>
    <link rel="icon" href="logo.png" />
    <link rel="stylesheet" href="theme.css" />
    <link rel="stylesheet" href="set-password.css" />
    <script type="module" src="set-password.js"></script>
  </head>
  <body>
    <main id="page" data-state="loading">
      <header>
        <div class="logo">
          <img src="logo.png" alt="Awning" width="104" height="104" />
          <svg class="badge icon" viewBox="0 0 24 24" aria-hidden="true">
            <path class="success-mark" d="m5.5 12.5 4.5 4.5 8.5-9.5" />
            <path class="warning-mark" d="M12 5.5v8M12 18.5v.01" />
          </svg>
        </div>
        <h1 id="heading" tabindex="-1"></h1>
        <p id="description" role="status"></p>
        <noscript
          ><p>Turn on JavaScript in your browser to set your password.</p>
          <p lang="es">Activa JavaScript en tu navegador para elegir tu contraseña.</p></noscript
        >
      </header>

      <div class="skeleton" role="progressbar" data-label="checkingLink">
        <div class="skeleton-heading"></div>
        <div class="skeleton-description"></div>
        <div class="skeleton-fields"></div>
        <div class="skeleton-button"></div>
      </div>

      <form id="form" method="post" novalidate>
        <div class="field-group">
          <div class="field">
            <label>
              <span data-text="email"></span>
              <input id="email" type="text" autocomplete="username" readonly />
            </label>
          </div>
          <div class="field">
            <label>
              <span id="password-label"></span>
              <input
                id="password"
                type="password"
                autocomplete="new-password"
                autocapitalize="none"
                autocorrect="off"
                spellcheck="false"
                enterkeyhint="go"
                aria-describedby="password-error password-hint"
              />
            </label>
            <button
              id="visibility-button"
              type="button"
              data-label="showPassword"
              aria-pressed="false"
            >
              <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
                <path
                  d="M2 12c2-4.4 5.6-6.5 10-6.5s8 2.1 10 6.5c-2 4.4-5.6 6.5-10 6.5S4 16.4 2 12z"
                />
                <circle cx="12" cy="12" r="3" />
                <path class="strike-mark" d="m4 3 17 18" />
              </svg>
            </button>
          </div>
        </div>
        <p id="password-error" class="field-message" role="alert"></p>
        <p id="password-hint" class="field-message"></p>
        <p id="banner" role="alert"></p>
        <button id="submit-button" class="button"></button>
        <a id="app-form-link" class="button text-button" data-text="openInApp"></a>
      </form>

      <button id="retry-button" class="button" type="button" data-text="retry"></button>
      <a id="app-link" class="button" href="awning://" data-text="openApp"></a>
    </main>
    <footer><b>Awning</b><br /><span data-text="tagline"></span></footer>
  </body>
</html>
