import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app';
import { readSettings } from '../config/settings';
import { documentMarkup } from '../html';
import { privacyPage } from './page';

const app = useTestApp();

test.each([
  ['', 'en-GB,en;q=0.9', 'en', 'deleted 7 days after'],
  ['', 'de', 'fr', 'supprimée 7 jours après'],
  ['?lang=fr', 'en', 'fr', 'après 60 jours sans utilisation'],
])('/privacy%s, asked for in %s, is in %s', async (query, languages, locale, period) => {
  const { headers, body } = await app.nobody.call('GET', `/privacy${query}`, undefined, {
    'accept-language': languages,
  });
  const page = body.toString().replace(/\s+/g, ' ');
  expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(page).toContain(`<html lang="${locale}">`);
  expect(page).toContain(period);
});

test('the page names the operator, as text', () => {
  const page = documentMarkup(privacyPage('en', { name: '<b>Forme & Co', email: 'data@example.org' }));
  expect(page).toContain('run by &lt;b&gt;Forme &amp; Co.');
  expect(page).toContain('href="mailto:data@example.org"');
});

test("the operator is the mail's sender, unless named", () => {
  const mail = { SMTP_URL: 'smtp://localhost', MAIL_FROM: 'Relève <releve@example.org>' };
  expect(readSettings(mail)).toMatchObject({ operatorName: 'Relève', operatorEmail: 'releve@example.org' });
  expect(
    readSettings({ ...mail, OPERATOR_NAME: 'Sample club', OPERATOR_EMAIL: 'data@example.org' }),
  ).toMatchObject({ operatorName: 'Sample club', operatorEmail: 'data@example.org' });
  expect(() => readSettings({ OPERATOR_EMAIL: 'nobody' })).toThrow(
    'OPERATOR_EMAIL must be an e-mail address.',
  );
});
