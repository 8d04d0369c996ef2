:root {
  color-scheme: light dark;
  --background: #fff8f6;
  --surface: #fff;
  --surface-muted: #f3f0ee;
  --border: #f1e8e4;
  --text-primary: #111827;
  --text-secondary: #636a77;
  --brand: #ff5a5f;
  --accent: #d2303a;
  --on-accent: #fff;
  --accent-surface: #fff1f0;
  --success: #047857;
  --success-surface: #d1fae5;
  --warning: #b45309;
  --warning-surface: #fef3c7;
  --danger: #b91c1c;
  --danger-surface: #fee2e2;
  --info: #075985;
  --info-surface: #e0f2fe;
  --gutter: clamp(14px, 5vw, 20px);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1727;
    --surface: #142235;
    --surface-muted: #1e2d42;
    --border: #243244;
    --text-primary: #f3f4f6;
    --text-secondary: #b0b8c4;
    --brand: #ff6f60;
    --accent: #ff6f60;
    --on-accent: #0b1727;
    --accent-surface: #3a2230;
    --success: #34d399;
    --success-surface: #10332f;
    --warning: #fbbf24;
    --warning-surface: #35291f;
    --danger: #f87171;
    --danger-surface: #3a202b;
    --info: #7dd3fc;
    --info-surface: #12304a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 0 var(--gutter) 24px;
  background: var(--background);
  color: var(--text-primary);
  font-family: Inter, system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.45;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 0;
}

main {
  display: grid;
  gap: 12px;
}

h1 {
  font-size: clamp(1.25rem, 6.4vw, 1.5rem);
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

.logo {
  flex: none;
  width: 44px;
  border-radius: 14px;
  background: var(--brand);
  fill: #fff;
}

.brand {
  display: grid;
  flex: 1;
  font-size: 1.0625rem;
  line-height: 1.3;
}

.language {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  height: 2.75rem;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--surface);
  color: inherit;
  font-size: 0.8125rem;
  font-weight: 700;
  text-decoration: none;
}

.overline {
  color: var(--accent);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.secondary {
  color: var(--text-secondary);
}

.card {
  padding: var(--gutter);
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 6px 20px rgb(17 24 39 / 4%);
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--accent-surface);
  color: var(--accent);
}

.icon {
  width: 50%;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.6;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 20px;
  border: 0;
  border-radius: 20px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  touch-action: manipulation;
}

.button:active:not(:disabled),
.language:active {
  transform: scale(0.97);
}

.notice {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-top: 8vh;
  padding-block: 36px;
  text-align: center;
}

.notice .badge {
  width: 80px;
  height: 80px;
  margin-bottom: 12px;
}

.notice .button {
  width: 100%;
  margin-top: 16px;
}
