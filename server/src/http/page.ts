import type { Locale } from '@releve/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { documentMarkup, type HtmlDocument } from '../html';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  // A page's address may hold a token.
  'referrer-policy': 'no-referrer',
};

/** Answers with a page that needs no script and no sign-in. */
export const sendPage = (reply: FastifyReply, page: HtmlDocument) =>
  reply.headers(PAGE_HEADERS).send(documentMarkup(page));

/** Whichever of our languages the browser lists first, or else French. */
export const pageLocale = ({ headers }: Pick<FastifyRequest, 'headers'>): Locale =>
  /(?:^|,)\s*(fr|en)\b/.exec(headers['accept-language']?.toLowerCase() ?? '')?.[1] === 'en' ? 'en' : 'fr';
