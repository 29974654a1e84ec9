import type { Locale } from '@releve/core';
import * as availability from './strings/availability';
import * as away from './strings/away';
import * as batch from './strings/batch';
import * as blocks from './strings/blocks';
import * as browse from './strings/browse';
import * as certifications from './strings/certifications';
import * as common from './strings/common';
import * as earnings from './strings/earnings';
import * as edit from './strings/edit';
import * as errors from './strings/errors';
import * as fields from './strings/fields';
import * as figures from './strings/figures';
import * as inputs from './strings/inputs';
import * as myRequests from './strings/myRequests';
import * as notifications from './strings/notifications';
import * as notificationText from './strings/notificationText';
import * as password from './strings/password';
import * as post from './strings/post';
import * as profile from './strings/profile';
import * as report from './strings/report';
import * as request from './strings/request';
import * as review from './strings/review';
import * as settings from './strings/settings';
import * as staff from './strings/staff';
import * as suspension from './strings/suspension';
import * as tabs from './strings/tabs';
import * as timetable from './strings/timetable';
import * as uploads from './strings/uploads';
import * as welcome from './strings/welcome';

export const stringsIn = (locale: Locale) => ({
  availability: availability[locale],
  away: away[locale],
  batch: batch[locale],
  blocks: blocks[locale],
  browse: browse[locale],
  certifications: certifications[locale],
  common: common[locale],
  earnings: earnings[locale],
  edit: edit[locale],
  errors: errors[locale],
  fields: fields[locale],
  figures: figures[locale],
  inputs: inputs[locale],
  myRequests: myRequests[locale],
  notifications: notifications[locale],
  notificationText: notificationText[locale],
  password: password[locale],
  post: post[locale],
  profile: profile[locale],
  report: report[locale],
  request: request[locale],
  review: review[locale],
  settings: settings[locale],
  staff: staff[locale],
  suspension: suspension[locale],
  tabs: tabs[locale],
  timetable: timetable[locale],
  uploads: uploads[locale],
  welcome: welcome[locale],
});

export type Strings = ReturnType<typeof stringsIn>;
