import { APP_PATH, idSchema, type Locale } from '@releve/core';
import { publish } from '../events/events';
import { html } from '../html';
import { pageLocale, sendPage } from '../http/page';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { findSubscriber, turnOffAlertEmails } from './repository';

/** Outside the app's path, so that a phone opens it in the browser. */
export const unsubscribePath = (token: string) => `/unsubscribe/${token}`;

type Step = 'ask' | 'done' | 'unknown';

const WORDS: Record<Locale, Record<Step, { title: string; text: string }> & { stop: string; open: string }> =
  {
    en: {
      ask: {
        title: 'Stop e-mails about new classes?',
        text: 'You will still see them in the app, and still get e-mails about your own classes and covers.',
      },
      done: {
        title: 'You are unsubscribed',
        text: 'New classes will no longer be e-mailed to you. You can turn this back on in Settings.',
      },
      unknown: {
        title: 'This link does not work',
        text: 'It is incomplete, or its account has been deleted. You can also turn these e-mails off in Settings.',
      },
      stop: 'Unsubscribe',
      open: 'Open Relève',
    },
    fr: {
      ask: {
        title: 'Ne plus recevoir les nouveaux cours par e-mail\u00a0?',
        text: 'Vous les verrez toujours dans l’application, et recevrez toujours les e-mails sur vos propres cours et remplacements.',
      },
      done: {
        title: 'Désabonnement confirmé',
        text: 'Vous ne recevrez plus les nouveaux cours par e-mail. Vous pouvez réactiver l’option dans les réglages.',
      },
      unknown: {
        title: 'Ce lien ne fonctionne pas',
        text: 'Il est incomplet, ou son compte a été supprimé. Vous pouvez aussi désactiver ces e-mails dans les réglages.',
      },
      stop: 'Me désabonner',
      open: 'Ouvrir Relève',
    },
  };

function pageFor(step: Step, locale: Locale) {
  const { [step]: words, stop, open } = WORDS[locale];
  const action =
    step === 'ask'
      ? html`<form method="post"><button class="button">${stop}</button></form>`
      : html`<a class="button" href="${APP_PATH}">${open}</a>`;
  return {
    locale,
    title: words.title,
    body: html`<p>${words.text}</p>
      ${action}`,
  };
}

const unsubscribe = ({ database }: Services, token: string) =>
  database.transaction(async (tx) => {
    const subscriber = await turnOffAlertEmails(tx, token);
    if (subscriber) await publish(tx, { type: 'account.changed', accountId: subscriber.accountId });
    return subscriber;
  });

/** Only a POST unsubscribes, because mail filters follow every link. */
export const unsubscribePages: Routes = (app, { services }, done) => {
  // Mail programs post a form in either encoding, and it says nothing that we need.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, parsed) => parsed(null));

  app.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: unsubscribePath(':token'),
    schema: { hide: true },
    async handler(request, reply) {
      const token = idSchema.safeParse(request.params.token).data;
      const subscriber =
        token &&
        (await (request.method === 'POST'
          ? unsubscribe(services, token)
          : findSubscriber(services.database.db, token)));
      if (!subscriber) return sendPage(reply.code(404), pageFor('unknown', pageLocale(request)));
      return sendPage(reply, pageFor(subscriber.alertEmails ? 'ask' : 'done', subscriber.locale));
    },
  });
  done();
};
