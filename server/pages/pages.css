@font-face {
  font-family: Literata;
  font-weight: 400;
  font-display: swap;
  src: url('literata-400.woff2');
}

@font-face {
  font-family: Literata;
  font-weight: 700;
  font-display: swap;
  src: url('literata-700.woff2');
}

:root {
  color-scheme: light dark;
  --background: #f7faf8;
  --surface: #ffffff;
  --border: #e5efe8;
  --text: #0f172a;
  --text-muted: #5b6778;
  --primary: #047857;
  --on-primary: #ffffff;
  --warning: #92400e;
  --warning-container: #fef3d7;
  --danger: #dc2626;
  --on-danger: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #151f30;
    --border: #243146;
    --text: #f1f5f9;
    --text-muted: #9aa9bd;
    --primary: #5fd27a;
    --on-primary: #052e1c;
    --warning: #fcd34d;
    --warning-container: #3a2c0c;
    --danger: #f87171;
    --on-danger: #2a0a0a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 40rem;
  margin: auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text-muted);
  font:
    1rem/1.5 Literata,
    serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--primary);
  font-size: 1.375rem;
  font-weight: 700;
}

main {
  display: grid;
  gap: 12px;
  margin: 24px 0 12px;
}

footer {
  display: flex;
  justify-content: center;
  font-size: 0.875rem;
}

footer a {
  padding: 14px 12px;
}

h1 {
  color: var(--text);
  font-size: 1.75rem;
  line-height: 1.25;
}

h2 {
  color: var(--text);
  font-size: 1.125rem;
}

a {
  color: inherit;
  font-weight: 700;
}

form {
  display: grid;
  gap: 6px;
}

label {
  margin-top: 4px;
  font-size: 0.875rem;
  font-weight: 700;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  font: inherit;
}

input {
  border: 1px solid var(--text-muted);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
}

button {
  margin-top: 10px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button.danger {
  background: var(--danger);
  color: var(--on-danger);
}

button.text {
  margin-top: 0;
  background: none;
  color: var(--primary);
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.summary {
  padding: 18px;
  border-radius: 20px;
  background: #1e293b;
  color: #f5fef2;
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-container);
  color: var(--warning);
  font-size: 0.875rem;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}
