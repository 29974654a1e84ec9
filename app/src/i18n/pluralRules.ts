// Hermes has no Intl.PluralRules, and i18next needs it to put zero in the French singular.
import 'intl-pluralrules';
