.page {
  --text: #111;
  --text-secondary: #5f6673;
  --fill: #f1f2f4;
  --primary: #d62828;
  --semibold: Inter_600SemiBold, sans-serif;

  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 0 32px;
  align-items: center;
  justify-content: center;
  padding: 0 16px;
  overflow: auto;
  color: var(--text);
  font:
    13px/1.4 Inter_400Regular,
    sans-serif;
  background: #e9ebef;

  & h1,
  & h2,
  & p {
    margin: 0;
  }
}

.panel {
  box-sizing: border-box;
  flex: 1 1 340px;
  max-width: 760px;
  height: 100%;
  padding: 24px 0;
  overflow-y: auto;

  & h1 {
    font: 22px/1.3 var(--semibold);
    letter-spacing: -0.4px;
  }
}

.hint {
  color: var(--text-secondary);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(330px, 1fr));
  gap: 12px;
  margin-top: 14px;

  & > div {
    display: flex;
    flex-direction: column;
    gap: 12px;
  }
}

.card {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px 16px;
  background: #fff;
  border-radius: 16px;

  & header {
    display: flex;
    gap: 8px;
    align-items: center;
    margin-bottom: 2px;
  }

  & h2 {
    flex: 1;
    font: 14px/1.5 var(--semibold);
  }

  & .status {
    color: var(--text-secondary);
    font-variant-numeric: tabular-nums;
  }
}

.output {
  max-height: 150px;
  margin: 0;
  padding: 0;
  overflow-y: auto;

  & li {
    display: grid;
    grid-template-columns: auto 1fr auto;
    gap: 8px;
    padding: 5px 0;
    overflow-wrap: anywhere;
    border-top: 1px solid var(--fill);
  }

  & svg,
  & time {
    margin-top: 2px;
    color: var(--text-secondary);
    font-size: 11px;
  }

  & .actions {
    margin-top: 4px;
  }
}
