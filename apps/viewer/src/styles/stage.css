/* The map's placeholder, and its background where there are no tiles. */
.stage {
  background:
    linear-gradient(var(--land-grid) 1px, transparent 0) center / 48px 48px,
    linear-gradient(90deg, var(--land-grid) 1px, transparent 0) center / 48px 48px,
    var(--land);
}

/* The second class outranks MapLibre's `position: relative`. */
.stage .map,
.scene {
  position: absolute;
  inset: 0;
}

.stage:not([data-map='ready']) .map {
  visibility: hidden;
}

.status {
  position: absolute;
  inset: max(16px, env(safe-area-inset-top)) 0 auto var(--covered-left);
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 0 12px;
  font-weight: 600;
  pointer-events: none;
}

.capsule,
.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  border-radius: 999px;
  box-shadow: var(--shadow);
}

.capsule {
  padding: 10px 18px 10px 16px;
  background: var(--ink);
  color: #fff;
  font-variant-numeric: tabular-nums;
}

.capsule::before {
  content: '';
  flex: none;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--tone-indicator);
  box-shadow: 0 0 0 4px color-mix(in srgb, var(--tone-indicator) 25%, transparent);
}

.banner {
  padding: 8px 16px 8px 14px;
  background: var(--tone-fill);
  color: var(--tone-text);
  font-size: 0.875rem;
}

.banner::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  box-sizing: border-box;
  animation: rotate 1s linear infinite;
}

/* The illustration that replaces the map. */
.scene {
  --balloon-envelope: #fff;
  --balloon-gore: #ffd8b8;
  --balloon-center-gore: #fff;
  --balloon-basket: #2b1008;
  --balloon-outline: transparent;
  --hill: var(--dawn-hill);

  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding: 68px 16px calc(var(--covered-bottom) + 16px) calc(var(--covered-left) + 16px);
  background: var(--dawn-sky);
}

[data-view='ended'] .scene,
[data-view='unreachable'] .scene {
  --balloon-envelope: #8b93a1;
  --balloon-gore: #bcc2cc;
  --balloon-center-gore: #f4f4f4;
  --balloon-basket: #5f6673;
  --hill: var(--overcast-hill);

  background: var(--overcast-sky);
}

[data-view='loading'] .scene,
[data-map='loading'] .scene,
[data-map='ready'] .scene,
.stage:not([data-map='failed']) .map-error {
  display: none;
}

.hills {
  position: absolute;
  inset: auto 0 0;
  width: 100%;
  height: 30%;
  fill: var(--hill);
}

.scene-balloon {
  position: relative;
  flex: 0 1 clamp(150px, 24vh, 260px);
  min-height: 0;
  filter: drop-shadow(0 10px 18px rgb(0 0 0 / 22%));
}

.scene-balloon .balloon {
  width: 220px;
  height: 100%;
}

/* A second balloon in the distance. */
.scene-balloon .balloon + .balloon {
  position: absolute;
  top: -12%;
  left: -120px;
  height: 24%;
  opacity: 0.5;
}

[data-view='waiting'] .scene-balloon {
  animation: float 3s ease-in-out infinite alternate;
}

.map-error {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  max-width: 360px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
  font-size: 0.875rem;
  font-weight: 500;
}

.map-error .button {
  flex: none;
  min-height: 44px;
  padding: 0 14px;
  font-size: 0.9375rem;
}

@keyframes float {
  to {
    translate: 0 -14px;
  }
}
