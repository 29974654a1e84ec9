import { stringsIn } from './resources';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

it('fills the same blanks in both languages', () => {
  const blanksIn = (locale) =>
    Object.fromEntries(
      // A singular may spell out its one.
      flatten(stringsIn(locale)).map(([key, text]) => [key, new Set(text.match(/{{(?!count)\w+/g))]),
    );

  expect(blanksIn('fr')).toEqual(blanksIn('en'));
});

it('puts zero and one in the French singular on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      require('./setup');
      const { t } = require('i18next');
      const bell = (lng) => [0, 1, 2].map((count) => t('common.bellUnread', { lng, count }));

      expect(bell('fr')).toEqual([
        'Notifications, 0 non lue',
        'Notifications, 1 non lue',
        'Notifications, 2 non lues',
      ]);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

it.each(['<b>Gym</b> & l’été 100% 🤸', '{{count}}', '$t(common.retry)', '$& $1'])(
  'shows a name such as %s as it is',
  (name) => {
    const { t } = require('i18next');

    expect(t('common.remove', { name })).toBe(`Remove ${name}`);
  },
);
