* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--surface);
  color: var(--text);
  font:
    0.9375rem/1.4 'Inter Variable',
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}

/* An element with `data-views` is shown only while the body's `data-view` is in that list. */
[hidden],
[data-view='loading'] [data-views]:not([data-views~='loading']),
[data-view='unreachable'] [data-views]:not([data-views~='unreachable']),
[data-view='waiting'] [data-views]:not([data-views~='waiting']),
[data-view='position'] [data-views]:not([data-views~='position']),
[data-view='ended'] [data-views]:not([data-views~='ended']) {
  display: none !important;
}

/* Portrait: the panel is a sheet, and the stage extends under its rounded corners. */
.layout {
  --covered-left: 0px;
  --covered-bottom: var(--radius);

  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column-reverse;
}

.stage {
  position: relative;
  flex: 1;
  margin-bottom: calc(-1 * var(--covered-bottom));
  overflow: hidden;
  isolation: isolate;
}

.panel {
  z-index: 1;
  container-type: inline-size;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-height: 66%;
  padding: 20px 16px max(16px, env(safe-area-inset-bottom));
  overflow-y: auto;
  border-radius: var(--radius) var(--radius) 0 0;
  background: var(--surface);
  box-shadow: var(--shadow);
}

/* Wide or landscape: the panel is a card over the stage. */
@media (min-width: 720px), (min-width: 560px) and (orientation: landscape) {
  .layout {
    --panel-left: max(16px, env(safe-area-inset-left));
    --panel-width: clamp(320px, 54vw - 16px, 400px);
    --covered-left: calc(var(--panel-left) + var(--panel-width));
    --covered-bottom: 0px;
  }

  .panel {
    position: absolute;
    top: 16px;
    left: var(--panel-left);
    width: var(--panel-width);
    max-height: calc(100% - 32px);
    padding: 16px;
    border-radius: var(--radius);
  }
}

@media (min-width: 720px) and (min-height: 600px) {
  .panel {
    gap: 16px;
    padding: 20px;
  }

  .panel .brand {
    display: flex;
  }

  /* Without a map, the card is the subject and stands level with the illustration. */
  body:not([data-view='position'], [data-view='loading']) .panel {
    top: 46%;
    left: max(var(--panel-left), 30vw - 200px);
    padding: 28px;
    translate: 0 -50%;
  }
}

@media (max-height: 420px) {
  .panel {
    gap: 8px;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
