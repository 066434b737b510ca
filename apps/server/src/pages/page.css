:root {
  color-scheme: light dark;
  --background: #f3f5f7;
  --surface: #ffffff;
  --border: #dce1e6;
  --input-border: #7b8794;
  --text: #14202e;
  --text-muted: #525f6c;
  --success: #12633d;
  --success-background: #e0f3e8;
  --warning: #7a4b00;
  --warning-background: #fff0cc;
  --danger: #ae2219;
  --danger-background: #fce8e6;
  --info: #1b4f8f;
  --info-background: #e3edfa;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e141b;
    --surface: #18212b;
    --border: #2b3743;
    --input-border: #748292;
    --text: #eef2f6;
    --text-muted: #a5b1be;
    --success: #7fd9a8;
    --success-background: #12301f;
    --warning: #ffd27a;
    --warning-background: #382a08;
    --danger: #ffa9a2;
    --danger-background: #3f1613;
    --info: #a3c8f7;
    --info-background: #152b46;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
section,
form,
.card {
  display: grid;
  gap: 12px;
}
main {
  gap: 16px;
}
header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 16px;
}
header {
  justify-content: space-between;
  min-height: 64px;
}
footer {
  margin: 24px 0;
  font-size: 0.875rem;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
}
a {
  color: var(--info);
}
nav a {
  min-width: 32px;
  padding: 12px 0;
  text-align: center;
}
nav a[aria-current='true'] {
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}
ul,
ol {
  padding-left: 20px;
}
dl {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr));
  gap: 12px;
}
dt,
small {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 400;
}
dd,
label,
legend {
  font-weight: 600;
}
blockquote {
  padding-left: 12px;
  border-left: 4px solid var(--border);
}
legend {
  padding: 0 0 4px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.25rem;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
}
.badge {
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.info {
  background: var(--info-background);
  color: var(--info);
}
.success {
  background: var(--success-background);
  color: var(--success);
}
.warning {
  background: var(--warning-background);
  color: var(--warning);
}
.danger {
  background: var(--danger-background);
  color: var(--danger);
}

.field {
  display: grid;
  gap: 4px;
  padding: 0;
  border: 0;
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}
.field > input,
textarea {
  width: 100%;
  min-height: 52px;
  padding: 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.field > [aria-invalid='true'] {
  border-color: var(--danger);
}
.option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 4px 0;
  font-weight: 400;
}
.option input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--info);
}
button,
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: #ffb81c;
  color: #14202e;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button.secondary {
  border: 1px solid var(--input-border);
  background: var(--surface);
  color: var(--text);
}
button:active,
.button:active {
  opacity: 0.7;
}
