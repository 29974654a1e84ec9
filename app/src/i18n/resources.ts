import type { Locale } from '@releve/core';
import * as alerts from './strings/alerts';
import * as browse from './strings/browse';
import * as common from './strings/common';
import * as errors from './strings/errors';
import * as failures from './strings/failures';
import * as fields from './strings/fields';
import * as inputs from './strings/inputs';
import * as request from './strings/request';
import * as tabs from './strings/tabs';

export const stringsIn = (locale: Locale) => ({
  alerts: alerts[locale],
  browse: browse[locale],
  common: common[locale],
  errors: errors[locale],
  failures: failures[locale],
  fields: fields[locale],
  inputs: inputs[locale],
  request: request[locale],
  tabs: tabs[locale],
});

export type Strings = ReturnType<typeof stringsIn>;
