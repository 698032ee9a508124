/* The area in which the camera frames the balloon: clear of capsule, marker height and panel. */
.map.maplibregl-map {
  font: inherit;
  scroll-padding: 128px 56px calc(var(--covered-bottom) + 64px) calc(var(--covered-left) + 56px);
}

@media (min-width: 1000px) and (min-height: 600px) {
  .map.maplibregl-map {
    scroll-padding: 200px 160px 160px calc(var(--covered-left) + 160px);
  }
}

.map .maplibregl-canvas:focus-visible {
  outline-offset: -3px;
}

.map .maplibregl-ctrl-bottom-left {
  bottom: calc(var(--covered-bottom) + 4px);
  left: var(--covered-left);
  max-width: calc(100% - var(--covered-left));
}

@media (min-height: 700px) {
  .map .maplibregl-ctrl-bottom-left {
    left: 0;
  }
}

.map .maplibregl-ctrl-bottom-right {
  right: max(6px, env(safe-area-inset-right));
  bottom: calc(var(--covered-bottom) + 20px);
}

.map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  margin-left: 10px;
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 0.6875rem;
}

.map .maplibregl-ctrl-attrib a {
  color: inherit;
}

.map .maplibregl-ctrl.mapbox-logo {
  margin-bottom: 4px;
  line-height: 0;
}

.map:not([data-provider='mapbox']) .mapbox-logo {
  display: none;
}

.recenter-button {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--floating);
  box-shadow: var(--shadow);
}

.recenter-button:active {
  background: var(--fill);
}

/* The zoom buttons. */
.map .maplibregl-ctrl-group:not(:empty) {
  overflow: hidden;
  border-radius: 28px;
  background: var(--floating);
  box-shadow: var(--shadow);
}

.map .maplibregl-ctrl-group button {
  width: 56px;
  height: 52px;
  border-color: var(--border);
}

@media (prefers-color-scheme: dark) {
  .map .maplibregl-ctrl-icon {
    filter: invert(1);
  }
}

@media (pointer: coarse), (max-width: 719px) {
  .map .maplibregl-ctrl-group {
    display: none;
  }
}

.marker .balloon {
  position: relative;
  display: block;
  filter: drop-shadow(0 2px 3px rgb(0 0 0 / 30%));
}

.marker[data-status='live']::before {
  content: '';
  position: absolute;
  bottom: -22px;
  left: calc(50% - 24px);
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--primary);
  opacity: 0.16;
  animation: pulse 2s ease-out infinite;
}

.marker-flag {
  position: absolute;
  top: -6px;
  right: -10px;
  display: grid;
  place-items: center;
  width: 26px;
  height: 26px;
  border: 2px solid #fff;
  border-radius: 50%;
  background: #166534;
  color: #fff;
}

.marker-flag .icon {
  width: 13px;
  height: 13px;
  stroke-width: 2.5;
}

@keyframes pulse {
  from {
    opacity: 0.5;
    scale: 0.1;
  }

  to {
    opacity: 0;
    scale: 1.4;
  }
}
