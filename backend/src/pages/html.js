import { createHash } from 'node:crypto';
import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function toText(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(toText).join('');
  return value ? escapeHtml(value) : '';
}

/** A template whose values are escaped, unless they are templates too. Falsy values vanish. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(toText)));
}

const STYLE = `
:root { color-scheme: dark light; --page: #0F172A; --card: #1E293B; --text: #FFF; --soft: #94A3B8;
  --accent: #A78BFA; --warning: #F59E0B; --danger: #F87171; --line: #FFFFFF14; }
@media (prefers-color-scheme: light) {
  :root { --page: #F8FAFC; --card: #FFF; --text: #0F172A; --soft: #475569;
    --accent: #6D28D9; --warning: #B45309; --danger: #B91C1C; --line: #0F172A14; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 Inter, system-ui, sans-serif; }
main { max-width: 36rem; margin: 0 auto; padding: 24px 16px 32px; }
h1 { margin: 0 0 8px; font-size: 1.5rem; font-weight: 800; line-height: 1.25; }
h2 { margin: 0 0 8px; font-size: 1.0625rem; }
p, ul { margin: 0 0 12px; color: var(--soft); }
ul { padding-left: 20px; }
li + li { margin-top: 6px; }
strong { color: var(--text); }
a { color: var(--accent); }
section { margin-top: 16px; padding: 16px; border: 1px solid var(--line); border-radius: 18px;
  background: var(--card); }
section > :last-child { margin-bottom: 0; }
label { display: block; margin-bottom: 6px; font-weight: 600; }
input, button, .button { display: block; width: 100%; min-height: 48px; padding: 12px 14px;
  border: 1px solid #64748B; border-radius: 14px; background: none; color: inherit; font: inherit; }
button, .button { margin-top: 12px; font-weight: 600; text-align: center; text-decoration: none;
  cursor: pointer; }
button:active, .button:active { opacity: 0.75; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.main { border: 0; background: linear-gradient(135deg, #7C3AED, #2563EB); color: #FFF; }
.choice { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 12px;
  margin-top: 8px; font-size: 0.875rem; font-variant-numeric: tabular-nums; }
.choice span { color: var(--soft); font-weight: 400; }
.notice { margin-bottom: 24px; padding: 10px 14px; border: 1px solid; border-radius: 14px;
  color: var(--warning); font-size: 0.875rem; font-weight: 600; }
.error { margin: 8px 0 0; color: var(--danger); font-weight: 600; }
`;

const sourceOf = (code) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`;

/** Answers with a whole page in the app's look. It loads nothing and runs only its own `script`. */
export function sendPage(reply, { title, body, script }) {
  const policy = [
    "default-src 'none'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
    'img-src data:',
    `style-src ${sourceOf(STYLE)}`,
    `script-src ${script ? sourceOf(script) : "'none'"}`,
  ];
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${new Markup(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>${body}</main>
        ${script && new Markup(`<script>${script}</script>`)}
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy.join('; '))
    .header('cache-control', 'no-store')
    .header('referrer-policy', 'no-referrer')
    .header('x-content-type-options', 'nosniff')
    .send(page.text);
}
