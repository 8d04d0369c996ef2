footer,
.ticket {
  text-align: center;
}

.ticket {
  border-top: 4px solid var(--brand);
}

.hint {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.4;
}

.pill {
  width: fit-content;
  margin: 0 auto 8px;
  padding: 3px 12px;
  border-radius: 1rem;
  font-size: 0.75rem;
  font-weight: 700;
}

.banner {
  width: 100%;
  padding: 12px 16px;
  border-radius: 16px;
  font-size: 0.8125rem;
  font-weight: 500;
}

.success {
  background: var(--success-surface);
  color: var(--success);
}

.info {
  background: var(--info-surface);
  color: var(--info);
}

.warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.danger {
  background: var(--danger-surface);
  color: var(--danger);
}

.code-box {
  margin-top: 16px;
  padding: 16px;
  border-radius: 20px;
  background: var(--accent-surface);
  text-wrap: balance;
}

.code {
  font-size: min(2.75rem, 12.5vw);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  line-height: 1.3;
  letter-spacing: 0.08em;
}

.code span + span {
  margin-left: 0.3em;
}

.validity {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  margin-top: 16px;
  padding-top: 14px;
  border-top: 2px dashed var(--border);
  text-align: start;
}

.validity div + div {
  text-align: end;
}

.validity strong {
  display: block;
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
}

.doors {
  padding-block: 4px;
}

.doors > * + * {
  border-top: 1px solid var(--border);
}

.door {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
  scroll-margin-top: 60vh;
}

/* The name takes all the free width, so the button grows only when it wraps to its own line. */
.door h2 {
  display: flex;
  flex: 999 1 auto;
  align-items: center;
  gap: 12px;
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
}

.action {
  display: grid;
  flex: 1 0 7.5rem;
}

.door .button {
  position: relative;
  grid-area: 1 / 1;
  padding: 0 8px;
}

.door .button:disabled,
.offline .door button.button {
  background: var(--surface-muted);
  color: var(--text-secondary);
  cursor: default;
}

.door .opened {
  gap: 4px;
  background: var(--success-surface);
  color: var(--success);
  animation: hide 0s 4s forwards;
}

.opened .icon {
  width: 18px;
  stroke-width: 3;
}

.button[aria-busy] {
  color: transparent;
}

.button[aria-busy]::after {
  content: "";
  position: absolute;
  width: 18px;
  height: 18px;
  border: 2px solid var(--on-accent);
  border-right-color: transparent;
  border-radius: 50%;
}

.vehicle {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 14px 0;
}

.vehicle .hint {
  flex: 1 1 9rem;
}

.plate {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-left: 8px;
  border: 1.5px solid #111827;
  border-radius: 6px;
  outline: 1px solid #fff;
  background: #fff;
  color: #111827;
  font-size: 1.0625rem;
  font-weight: 800;
  white-space: nowrap;
}

.region {
  display: grid;
  padding: 3px 6px;
  border-left: 1.5px solid;
  font-size: 0.8125rem;
  line-height: 1.1;
  text-align: center;
}

.region small {
  font-size: 0.5rem;
}

@media (width < 23em) {
  .door .badge {
    display: none;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .button[aria-busy]::after {
    animation: rotate 0.8s linear infinite;
  }
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}

@keyframes hide {
  to {
    visibility: hidden;
  }
}
