:root {
  --inset-top: 47px;
  --inset-bottom: 26px;
  background: #d9d2ca;
}

/* react-native-safe-area-context measures a hidden element that is padded by env(safe-area-inset-*). */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.preview-frame {
  position: relative;
  display: flex;
  width: min(100%, 430px);
  height: min(100%, 932px);
  margin: auto;
  overflow: clip;
}

/* A phone draws no scroll bar track and no focus ring. */
.preview-frame * {
  scrollbar-width: none;
}

.preview-frame :is(input, textarea) {
  outline: none;
  field-sizing: content;
}

.preview-camera-cutout,
.preview-home-indicator,
.preview-scan-toggle,
.preview-panel {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 14px;
}

.preview-camera-cutout {
  top: 11px;
  width: 96px;
  height: 26px;
  background: #000;
}

.preview-home-indicator {
  bottom: 8px;
  width: 130px;
  height: 5px;
  background: #8888;
}

.preview-camera {
  flex: 1;
  background: radial-gradient(circle at 50% 40%, #5c514a, #1c1815);
}

.preview-camera[data-torch='true'] {
  filter: brightness(1.6);
}

.preview-scan-toggle {
  top: 0;
  padding: 4px 12px;
  border: 0;
  background: #ffe14d;
}

.preview-panel {
  top: 32px;
  display: grid;
  gap: 6px;
  width: 260px;
  padding: 12px;
  background: #ffe14d;
}

.preview-panel > * {
  padding: 6px;
}

/* A small phone has a plain status bar and a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .preview-camera-cutout,
  .preview-home-indicator {
    display: none;
  }
}

/* A tablet is filled: a wide window that is upright, or that emulates a touch screen. */
@media (min-width: 700px) and ((orientation: portrait) or (pointer: coarse)) {
  :root {
    --inset-top: 24px;
  }

  .preview-frame {
    width: 100%;
    height: 100%;
  }

  .preview-camera-cutout {
    display: none;
  }
}
