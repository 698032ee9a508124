:root {
  --surface: #fff;
  --fill: #f4f4f4;
  --text: #111;
  --text-secondary: #5f6673;
  --border: #e5e7eb;
  --primary: #d62828;
  --ink: #111;
  --floating: #fff;
  --focus: #2563eb;
  --land: #f3f1e8;
  --land-grid: #e4dfc6;
  --shadow: 0 4px 14px rgb(0 0 0 / 18%);
  --radius: 20px;

  --success-fill: #dcfce7;
  --success-text: #166534;
  --warning-fill: #fef3c7;
  --warning-text: #92400e;
  --danger-fill: #fee2e2;
  --danger-text: #b91c1c;
  --info-fill: #dbeafe;
  --info-text: #1e40af;

  --dawn-sky: linear-gradient(165deg, #a81d1d, #d62828 40%, #ff6a00);
  --overcast-sky: linear-gradient(175deg, #c3cad6, #e9ecf1);
  --dawn-hill: rgb(110 12 12 / 38%);
  --overcast-hill: rgb(80 94 120 / 20%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface: #141414;
    --fill: #232326;
    --text: #f5f5f5;
    --text-secondary: #a1a7b3;
    --border: #2c2c30;
    --ink: #26262b;
    --floating: #2c2c30;
    --focus: #4c8dff;
    --land: #14171c;
    --land-grid: #1f2329;
    --shadow: 0 0 0 1px var(--border), 0 4px 14px rgb(0 0 0 / 50%);

    --success-fill: #12301c;
    --success-text: #86efac;
    --warning-fill: #3a2a0a;
    --warning-text: #fcd34d;
    --danger-fill: #3b1414;
    --danger-text: #fca5a5;
    --info-fill: #14254a;
    --info-text: #a9c7ff;

    --dawn-sky: linear-gradient(175deg, #160d14, #5a1518 55%, #b8430c);
    --overcast-sky: linear-gradient(175deg, #0d1016, #343c4c);
    --dawn-hill: rgb(16 4 8 / 45%);
    --overcast-hill: rgb(0 0 0 / 28%);
  }
}

[data-tone='neutral'] {
  --tone-fill: var(--fill);
  --tone-text: var(--text-secondary);
  --tone-indicator: #9ca3af;
}

[data-tone='success'] {
  --tone-fill: var(--success-fill);
  --tone-text: var(--success-text);
  --tone-indicator: #22c55e;
}

[data-tone='warning'] {
  --tone-fill: var(--warning-fill);
  --tone-text: var(--warning-text);
  --tone-indicator: #f59e0b;
}

[data-tone='danger'] {
  --tone-fill: var(--danger-fill);
  --tone-text: var(--danger-text);
  --tone-indicator: #ef4444;
}

[data-tone='info'] {
  --tone-fill: var(--info-fill);
  --tone-text: var(--info-text);
  --tone-indicator: #60a5fa;
}
