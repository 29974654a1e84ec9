import escapeHtml from 'escape-html';

interface Html {
  readonly markup: string;
}

type Part = Html | string | undefined | readonly Part[];

function markupOf(part: Part = ''): string {
  if (typeof part === 'string') return escapeHtml(part);
  return 'markup' in part ? part.markup : part.map(markupOf).join('');
}

/** A template whose strings are escaped, so that users' text stays text. Templates and lists of them nest. */
export const html = (template: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: String.raw({ raw: template.map((text) => text.replace(/\n +/g, '\n')) }, ...parts.map(markupOf)),
});

/** The app's colours, for pages and mails. Mail programs do not know CSS variables. */
const STYLE: Html = {
  markup: `<style>
body { margin: 0; background: #f6f4fb; color: #1f1733; }
.column { max-width: 520px; margin: 0 auto; padding: 24px 16px; overflow-wrap: break-word;
  font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; }
.brand { margin: 0 8px 16px; color: #5f2bce; font-size: 22px; font-weight: 700; }
.card { padding: 24px; border-radius: 20px; background: #ffffff; }
.panel { margin: 12px 0; padding: 12px 16px; border-radius: 12px; background: #f6f4fb; }
.footer { margin: 16px 8px; color: #615978; font-size: 14px; }
h1 { margin: 0; font-size: 22px; line-height: 1.25; }
h2 { margin: 24px 0 0; font-size: 18px; }
p { margin: 12px 0; }
a { color: #5f2bce; }
.button { display: block; box-sizing: border-box; width: 100%; margin-top: 20px; padding: 12px 16px; border: 0;
  border-radius: 12px; background: #5f2bce; color: #ffffff; font: inherit; font-weight: 700; text-align: center;
  text-decoration: none; cursor: pointer; }
@media (prefers-color-scheme: dark) {
  body, .panel { background: #170f28; color: #faf8ff; }
  .card { background: #22173a; }
  .brand, a { color: #b9a0ff; }
  .footer { color: #b0a7cb; }
  .button { background: #b9a0ff; color: #170f28; }
}
</style>`,
};

export interface HtmlDocument {
  locale: string;
  /** Also its heading. */
  title: string;
  body: Html;
  footer?: Html;
}

/** The frame of every server-rendered page and of every mail's HTML part. It loads nothing. */
export const documentMarkup = ({ locale, title, body, footer }: HtmlDocument) =>
  html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title} – Relève</title>
        ${STYLE}
      </head>
      <body>
        <div class="column" role="main">
          <p class="brand">Relève</p>
          <div class="card">
            <h1>${title}</h1>
            ${body}
          </div>
          ${footer && html`<p class="footer">${footer}</p>`}
        </div>
      </body>
    </html>`.markup;
