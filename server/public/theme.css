@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  font-display: swap;
  src: url('fonts/roboto-latin.woff2') format('woff2');
}

:root {
  --background: #f6f2ee;
  --surface: #ffffff;
  --surface-muted: #ede4db;
  --border: #e6ddd4;
  --text: #33291f;
  --text-muted: #6b5e54;
  --primary: #b54708;
  --on-primary: #ffffff;
  --success: #17703f;
  --warning: #855200;
  --danger: #b82828;
  --danger-container: #fde4e2;
  --logo-shadow: #b547082e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --surface: #211c1d;
    --surface-muted: #2f2829;
    --border: #383031;
    --text: #fff8f3;
    --text-muted: #b8aba3;
    --primary: #ffa726;
    --on-primary: #2a1600;
    --success: #6fd79e;
    --warning: #ffc861;
    --danger: #ff8f8a;
    --danger-container: #3f1c1b;
  }
}
