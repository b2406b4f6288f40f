/* The values are those of the app's src/theme/tokens.ts. */
:root {
  color-scheme: light dark;
  --primary: #007b8e;
  --on-primary: #ffffff;
  --link-text: #00697a;
  --header: #007b8e;
  --on-header: #ffffff;
  --background: #f5f7fa;
  --card: #ffffff;
  --text: #2c3e50;
  --text-muted: #5b6b78;
  --input-border: #7c8b97;
  --error: #c62828;
  --error-tint: #fdecec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #66d9e8;
    --on-primary: #06272c;
    --link-text: #66d9e8;
    --header: #0b4a55;
    --background: #161c24;
    --card: #272d36;
    --text: #f1f5f7;
    --text-muted: #a3b1b8;
    --error: #ff8a8a;
    --error-tint: #3d1e1e;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
  word-break: auto-phrase;
}

header { border-radius: 0 0 26px 26px; background: var(--header); color: var(--on-header); }
nav, main { max-width: 32rem; margin: auto; padding: 16px; }
nav { display: flex; align-items: center; gap: 8px; }
nav svg { width: 44px; height: 44px; }
nav strong { flex: 1; font-size: 1.5rem; }
nav a { color: inherit; }

main, .card, .field { display: flex; flex-direction: column; }
main { gap: 12px; padding-block: 24px; }
h1 { font-size: 1.5rem; line-height: 1.33; }
p, dd { color: var(--text-muted); }
dt, label, a, button, .error, .banner { font-weight: 600; }
dd, label, a, .error, .banner { font-size: 0.875rem; }
a { padding: 12px 4px; color: var(--link-text); text-align: center; }

.card {
  gap: 16px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 6px rgba(16, 32, 48, 0.08);
}

.result { align-items: center; padding-block: 32px; text-align: center; }
.result svg { width: 88px; height: 88px; color: var(--primary); }

.field { gap: 6px; }
.error, .banner { color: var(--error); }
.banner { padding: 12px; border-radius: 12px; background: var(--error-tint); }

input, button {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 12px;
  font-family: inherit;
  font-size: 1rem;
}

input { border: 1px solid var(--input-border); background: none; color: inherit; }
input[aria-invalid] { border: 2px solid var(--error); }
button { border: 0; background: var(--primary); color: var(--on-primary); cursor: pointer; }
button.destructive { background: var(--error); }
button:active { opacity: 0.65; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
nav :focus-visible { outline-color: var(--on-header); }
