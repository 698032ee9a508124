.actions {
  display: flex;
  gap: 6px;
}

.action {
  flex: 1 1 auto;
  padding: 7px 10px;
  color: var(--text);
  font: 13px/18px var(--semibold);
  white-space: nowrap;
  text-align: center;
  text-decoration: none;
  background: var(--fill);
  border: 0;
  border-radius: 999px;
  cursor: pointer;

  &.primary {
    color: #fff;
    background: var(--primary);
  }

  &:hover {
    filter: brightness(0.95);
  }

  &:active {
    filter: brightness(0.88);
  }

  &:disabled {
    opacity: 0.45;
    pointer-events: none;
  }
}

.field {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
}

.pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px 24px;
}

.field [role='switch'] {
  width: 36px;
  height: 22px;
  margin: 0;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 22px no-repeat #b4b9c2;
  border-radius: 999px;
  cursor: pointer;
  transition: background 0.15s;
  appearance: none;

  &:checked {
    background-color: var(--text);
    background-position: right;
  }
}

.segments {
  display: flex;
  padding: 2px;
  background: var(--fill);
  border-radius: 999px;

  & label {
    position: relative;
    padding: 4px 11px;
    color: var(--text-secondary);
    font: 12px/16px var(--semibold);
    border-radius: 999px;
  }

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    cursor: pointer;
    appearance: none;
  }

  & label:has(:checked) {
    color: #fff;
    background: var(--text);
  }
}
