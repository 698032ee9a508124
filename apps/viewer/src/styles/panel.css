.brand {
  display: none;
  align-items: center;
  gap: 8px;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--border);
  font-size: 1.0625rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.brand .balloon {
  display: block;
  width: auto;
  height: 28px;
}

.title-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

/* The skeleton replaces the heading visually; screen readers still read it. */
[data-view='loading'] .summary {
  position: absolute;
  opacity: 0;
}

.badge {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--tone-fill);
  color: var(--tone-text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.badge::before {
  content: '';
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentcolor;
}

.description {
  margin: 8px 0 4px;
  color: var(--text-secondary);
  font-size: 1rem;
}

.details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin-top: 4px;
  color: var(--text-secondary);
  font-variant-numeric: tabular-nums;
}

.coordinates {
  -webkit-user-select: all;
  user-select: all;
}

.copy-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  margin: -12px -6px;
  border-radius: 50%;
}

.copy-button .icon {
  width: 16px;
  height: 16px;
}

.copy-button:hover,
.copy-button:active {
  color: var(--text);
}

.battery {
  margin-left: auto;
  color: var(--tone-text);
}

.notice {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--tone-fill);
  color: var(--tone-text);
  font-size: 0.875rem;
  font-weight: 500;
}

.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.tile {
  flex: 1;
  padding: 10px clamp(8px, 3.3cqi, 12px);
  border-radius: 16px;
  background: var(--fill);
  white-space: nowrap;
}

.tile dt {
  color: var(--text-secondary);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}

.tile dd {
  font-size: clamp(1.25rem, 6.8cqi, 1.5rem);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: -0.025em;
  line-height: 1.25;
  word-spacing: -0.12em;
}

.tile small {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 0 clamp(10px, 3.3cqi, 20px);
  border-radius: 999px;
  background: var(--fill);
  color: var(--text);
  font-size: clamp(0.9375rem, 4.8cqi, 1.0625rem);
  font-weight: 600;
  text-decoration: none;
  transition:
    filter 120ms,
    scale 120ms;
}

.button.primary {
  flex-grow: 3;
  background: var(--primary);
  color: #fff;
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  filter: brightness(0.88);
  scale: 0.98;
}

.button .icon {
  width: 20px;
  height: 20px;
}

.button[aria-busy] .icon {
  animation: rotate 1s linear infinite;
}

.footnote {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

.skeleton {
  display: grid;
  grid-template: 28px 16px 66px 56px / repeat(3, 1fr);
  gap: 12px 8px;
  padding-bottom: 26px;
  animation: fade 900ms ease-in-out infinite alternate;
}

.skeleton span {
  border-radius: 16px;
  background: var(--fill);
}

.skeleton :nth-child(2) {
  grid-area: 2 / 1 / auto / 3;
}

.skeleton :nth-child(n + 3) {
  grid-row: 3;
}

.skeleton :last-child {
  grid-area: 4 / 1 / auto / 4;
  border-radius: 999px;
}

@keyframes rotate {
  to {
    rotate: 360deg;
  }
}

@keyframes fade {
  to {
    opacity: 0.5;
  }
}
