:root {
  color-scheme: light dark;
  --background: light-dark(#fff8f6, #0b1727);
  --surface: light-dark(#ffffff, #142235);
  --surface-muted: light-dark(#f3f0ee, #1e2d42);
  --border: light-dark(#f1e8e4, #243244);
  --input-border: light-dark(#d9d2ce, #3a4a60);
  --text: light-dark(#111827, #f3f4f6);
  --text-secondary: light-dark(#636a77, #b0b8c4);
  --accent: light-dark(#d2303a, #ff6f60);
  --on-accent: light-dark(#ffffff, #0b1727);
  --success: light-dark(#047857, #34d399);
  --success-surface: light-dark(#d1fae5, #10332f);
  --danger: light-dark(#b91c1c, #f87171);
  --danger-surface: light-dark(#fee2e2, #3a202b);
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  max-width: 1480px;
  margin: auto;
  padding: 24px 20px 80px;
  background: var(--background);
  color: var(--text);
  font:
    15px / 22px Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
header,
form,
.row,
.devices {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
header {
  justify-content: space-between;
  margin-bottom: 20px;
}
h1 {
  font-size: 30px;
  line-height: 38px;
  font-weight: 800;
}
h2 {
  font-size: 20px;
  line-height: 26px;
}
h3 {
  margin-bottom: -8px;
  font-size: 15px;
}
.overline {
  color: var(--accent);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  gap: 16px;
}
.column,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.card {
  overflow: hidden;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  & img {
    width: calc(100% + 40px);
    height: 190px;
    margin: -20px -20px 0;
    object-fit: cover;
  }
  &:disabled {
    opacity: 0.5;
  }
}
label,
.detail {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}
label {
  display: grid;
  flex: 1 1 110px;
  gap: 4px;
}
.contract-picker {
  flex: 0 1 400px;
}
input,
select,
button {
  height: 44px;
  padding: 0 14px;
  border: 1px solid var(--input-border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 14px;
}
button {
  flex: none;
  border: 0;
  background: var(--surface-muted);
  font-weight: 600;
  cursor: pointer;
  &:hover {
    filter: brightness(0.95);
  }
  &:active {
    scale: 0.97;
  }
}
.checkbox {
  display: flex;
  flex: 1 0 100%;
  align-items: center;
  gap: 8px;
  color: var(--text);
  font-size: 14px;
  cursor: pointer;
  & input {
    width: 18px;
    height: 18px;
    accent-color: var(--success);
  }
}
.devices .checkbox {
  flex: 0 1 auto;
  padding: 10px 14px;
  border-radius: 20px;
  background: var(--surface-muted);
  &:has(:checked) {
    background: var(--success-surface);
    color: var(--success);
  }
}
ul {
  padding: 0;
  &:empty::before {
    content: attr(data-empty);
    display: block;
    padding: 12px;
    border-radius: 16px;
    background: var(--background);
    color: var(--text-secondary);
    font-size: 13px;
    text-align: center;
  }
}
li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
  & > div {
    flex: 1 1 140px;
  }
}
.log {
  max-height: 380px;
  overflow-y: auto;
}
.pill {
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 13px;
  font-weight: 600;
}
.value {
  font-size: 17px;
  font-weight: 700;
  user-select: all;
}
.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.success {
  background: var(--success-surface);
  color: var(--success);
}
.danger {
  background: var(--danger-surface);
  color: var(--danger);
}
output {
  position: fixed;
  bottom: 24px;
  left: 50%;
  translate: -50%;
  padding: 12px 20px;
  border-radius: 20px;
  box-shadow: 0 8px 24px #0003;
  font-weight: 600;
}
