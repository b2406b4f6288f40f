import * as auth from './messages/auth';
import * as booking from './messages/booking';
import * as bookings from './messages/bookings';
import * as clinic from './messages/clinic';
import * as common from './messages/common';
import * as errors from './messages/errors';
import * as search from './messages/search';

const sections = {auth, booking, bookings, clinic, common, errors, search};

type Sections = typeof sections;

function collectMessages<Language extends 'en' | 'ja'>(language: Language) {
  const entries = Object.entries(sections).map(([name, section]) => [
    name,
    section[language],
  ]);
  return Object.fromEntries(entries) as {
    [Name in keyof Sections]: Sections[Name][Language];
  };
}

export const en = collectMessages('en');
export const ja = collectMessages('ja');
