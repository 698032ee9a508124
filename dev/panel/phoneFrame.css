.phone-slot {
  margin: 20px;
}

.phone {
  position: relative;
  color: light-dark(#111, #f5f5f5);
  background: light-dark(#fff, #0a0a0a);
  border-radius: 48px;
  box-shadow:
    0 0 0 10px #0c0c0e,
    0 0 0 12px #55575e,
    0 24px 48px 8px rgb(17 24 39 / 28%);
  transform-origin: top left;

  & iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: inherit;
  }

  /* The camera island and the home bar. */
  &::before,
  &::after {
    position: absolute;
    border-radius: 999px;
    content: '';
    pointer-events: none;
  }

  &::before {
    top: 10px;
    left: calc(50% - 54px);
    width: 108px;
    height: 30px;
    background: #0c0c0e;
  }

  &::after {
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    background: currentcolor;
  }

  &.landscape::before {
    top: calc(50% - 54px);
    left: 10px;
    width: 30px;
    height: 108px;
  }

  &.landscape .status-bar {
    display: none;
  }
}

.status-bar {
  position: absolute;
  inset: 12px 28px auto;
  display: flex;
  justify-content: space-between;
  font: 15px/26px var(--semibold);
  pointer-events: none;

  & span {
    display: flex;
    gap: 6px;
    align-items: center;
    padding: 0 12px;
    border-radius: 999px;
  }

  & .locating {
    color: #fff;
    background: #2563eb;
  }
}
