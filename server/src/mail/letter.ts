import type { Locale } from '@releve/core';
import { documentMarkup, html } from '../html';
import type { Message } from '../mailers/mailer';

/** A class or a person, set apart from the prose. */
export interface Panel {
  title: string;
  lines: (string | null | undefined)[];
  /** Where the title leads, if the letter's button leads elsewhere. */
  url?: string;
}

interface Letter {
  locale: Locale;
  subject: string;
  heading: string;
  lead: string;
  panels: Panel[];
  button: { label: string; url: string };
  unsubscribeUrl?: string;
}

const UNSUBSCRIBE: Record<Locale, string> = {
  en: 'Stop e-mails about new classes',
  fr: 'Ne plus recevoir les nouveaux cours par e-mail',
};

const textOf = ({ locale, lead, panels, button, unsubscribeUrl }: Letter) =>
  [
    [lead],
    ...panels.map(({ title, lines, url }) => [title, ...lines, url]),
    [button.label, button.url],
    ...(unsubscribeUrl ? [[UNSUBSCRIBE[locale], unsubscribeUrl]] : []),
  ]
    .map((lines) => `${lines.filter(Boolean).join('\n')}\n`)
    .join('\n');

const panelHtml = ({ title, lines, url }: Panel) =>
  html`<p class="panel">
    <strong>${url ? html`<a href="${url}">${title}</a>` : title}</strong>
    ${lines.map((line) => (line ? html`<br />${line}` : ''))}
  </p>`;

const htmlOf = ({ locale, heading, lead, panels, button, unsubscribeUrl }: Letter) =>
  documentMarkup({
    locale,
    title: heading,
    body: html`${lead.split(/\n+/).map((line) => html`<p>${line}</p>`)} ${panels.map(panelHtml)}
      <a class="button" href="${button.url}">${button.label}</a>`,
    footer: unsubscribeUrl ? html`<a href="${unsubscribeUrl}">${UNSUBSCRIBE[locale]}</a>` : undefined,
  });

/** The same words as text and as HTML, with the headers of one-click unsubscribing (RFC 8058). */
export const layOut = (letter: Letter): Message => ({
  subject: letter.subject,
  text: textOf(letter),
  html: htmlOf(letter),
  headers: letter.unsubscribeUrl
    ? {
        'List-Unsubscribe': `<${letter.unsubscribeUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }
    : {},
});
