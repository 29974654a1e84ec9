import { DAY_MS, INTL_TAGS, LIMITS, type Locale } from '@releve/core';
import { ATTEMPTS_KEPT_MS } from '../accounts/attempts';
import { IDLE_SESSION_MS } from '../accounts/sessions';
import { html, type HtmlDocument } from '../html';
import { MAIL_KEPT_MS } from '../mail/queue';
import { ALERTS_KEPT_MS, OTHERS_KEPT_MS } from '../notifications/keeping';
import { POSTS_COUNTED_MS } from '../requests/postingLimit';
import type { Services } from '../services';
import { WORDING, type Periods } from './wording';

function periodsIn(locale: Locale): Periods {
  const amountOf = (unit: 'day' | 'minute', count: number) =>
    count.toLocaleString(INTL_TAGS[locale], { style: 'unit', unit, unitDisplay: 'long' });
  const days = (ms: number) => amountOf('day', Math.ceil(ms / DAY_MS));
  return {
    code: amountOf('minute', LIMITS.codeMinutes),
    attempts: days(ATTEMPTS_KEPT_MS),
    session: days(IDLE_SESSION_MS),
    alerts: days(ALERTS_KEPT_MS),
    notifications: days(OTHERS_KEPT_MS),
    mail: days(MAIL_KEPT_MS),
    posts: days(POSTS_COUNTED_MS),
    reports: amountOf('day', LIMITS.reports.keptDays),
  };
}

const paragraph = ([subject, text]: string[]) => html`<p><strong>${subject}</strong><br />${text}</p>`;

export function privacyPage(locale: Locale, { name, email }: Services['operator']): HtmlDocument {
  const words = WORDING[locale](periodsIn(locale));
  const other = locale === 'fr' ? 'en' : 'fr';
  return {
    locale,
    title: words.title,
    body: html`<p>${words.intro}</p>
      <h2>${words.contact}</h2>
      ${name ? html`<p>${words.runBy(name)}</p>` : ''}
      <p>${email ? html`${words.writeTo} <a href="mailto:${email}">${email}</a>` : words.noAddress}</p>
      ${Object.values(words.sections).map(
        ({ heading, items }) =>
          html`<h2>${heading}</h2>
            ${Object.values<string[]>(items).map(paragraph)}`,
      )}`,
    footer: html`<a href="?lang=${other}" lang="${other}">${words.otherLanguage}</a>`,
  };
}
