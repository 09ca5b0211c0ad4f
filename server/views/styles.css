@font-face {
  font-family: Jakarta;
  font-display: swap;
  src: url(fonts/PlusJakartaSans-Regular.woff2);
}
@font-face {
  font-family: Jakarta;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/PlusJakartaSans-Bold.woff2);
}
:root {
  --background: #f4f6f9;
  --card: #fff;
  --border: #e3e8ef;
  --text: #16202c;
  --secondary: #5b6878;
  --primary: #1976d2;
  --primary-text: #1565c0;
  --primary-surface: #e6f1fc;
  --success: #1b7340;
  --success-surface: #e3f5ea;
  --warning: #955200;
  --warning-surface: #fff2dc;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --card: #1e1e1e;
    --border: #31353b;
    --text: #eceff3;
    --secondary: #a3adba;
    --primary-text: #82bcf7;
    --primary-surface: #16304b;
    --success: #74d39b;
    --success-surface: #15331f;
    --warning: #ffc266;
    --warning-surface: #3a2a0e;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 30rem;
  margin: auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Jakarta,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}
header {
  padding: 4px 2px 16px;
}
header b {
  font-size: 1.25rem;
}
main {
  display: grid;
  gap: 12px;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  font-size: inherit;
}
small {
  display: block;
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.card {
  display: grid;
  gap: 10px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.row,
dl div {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}
.hero {
  border: 0;
  background: #1565c0;
  color: #fff;
  --inset: #0d47a1;
}
.hero.done {
  background: #1b7340;
  --inset: #14562f;
}
.hero.void {
  background: #475569;
  --inset: #334155;
}
.hero svg {
  width: 52px;
  height: 52px;
  padding: 11px;
  border-radius: 14px;
  background: var(--inset);
}
.inset {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--inset);
}
.inset small {
  color: inherit;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warning-surface);
  color: var(--warning);
}
.steps {
  grid-template-columns: repeat(4, 1fr);
  gap: 0;
  padding: 16px 4px;
  list-style: none;
  color: var(--secondary);
  font-size: 0.75rem;
  text-align: center;
}
.steps li {
  position: relative;
}
.steps li + li::before {
  content: '';
  position: absolute;
  top: 13px;
  right: calc(50% + 14px);
  width: calc(100% - 28px);
  border-top: 2px solid var(--step, var(--border));
}
.steps svg {
  display: block;
  width: 28px;
  height: 28px;
  margin: 0 auto 6px;
  padding: 3px;
  border: 2px solid var(--step, var(--border));
  border-radius: 50%;
  background: var(--step);
  fill: none;
}
.steps small {
  font-size: inherit;
}
.steps .reached {
  --step: var(--primary);
  color: var(--text);
  font-weight: 700;
}
.reached svg {
  fill: #fff;
}
dl {
  display: grid;
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-weight: 700;
}
dd,
.badge {
  flex: none;
}
.minor {
  color: var(--secondary);
  font-weight: 400;
}
.major {
  font-size: 1.125rem;
}
.badge {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--warning-surface);
  font-size: 0.75rem;
}
.badge,
.due {
  color: var(--warning);
}
.badge.paid {
  background: var(--success-surface);
  color: var(--success);
}
.actions {
  flex-wrap: wrap;
}
.button {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 4px;
  border-radius: 14px;
  background: var(--primary-surface);
  color: var(--primary-text);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}
.button:active {
  opacity: 0.7;
}
.message {
  margin-top: 12vh;
  padding: 32px 24px;
  text-align: center;
}
.message svg {
  width: 88px;
  height: 88px;
  margin: 0 auto 8px;
  padding: 22px;
  border-radius: 50%;
  background: var(--primary-surface);
  color: var(--primary-text);
}
.message h1 {
  font-size: 1.25rem;
}
.message .button {
  margin-top: 12px;
}
