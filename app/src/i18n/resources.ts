import type { Locale } from '@releve/core';
import * as common from './strings/common';
import * as errors from './strings/errors';
import * as failures from './strings/failures';
import * as fields from './strings/fields';
import * as inputs from './strings/inputs';
import * as tabs from './strings/tabs';

export const stringsIn = (locale: Locale) => ({
  common: common[locale],
  errors: errors[locale],
  failures: failures[locale],
  fields: fields[locale],
  inputs: inputs[locale],
  tabs: tabs[locale],
});

export type Strings = ReturnType<typeof stringsIn>;
