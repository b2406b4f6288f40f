import * as articles from './messages/articles';
import * as auth from './messages/auth';
import * as booking from './messages/booking';
import * as bookings from './messages/bookings';
import * as chat from './messages/chat';
import * as clinic from './messages/clinic';
import * as common from './messages/common';
import * as coupons from './messages/coupons';
import * as errors from './messages/errors';
import * as favorites from './messages/favorites';
import * as myPage from './messages/myPage';
import * as progress from './messages/progress';
import * as questionnaire from './messages/questionnaire';
import * as records from './messages/records';
import * as reminders from './messages/reminders';
import * as search from './messages/search';
import * as waitlist from './messages/waitlist';

const sections = {
  articles,
  auth,
  booking,
  bookings,
  chat,
  clinic,
  common,
  coupons,
  errors,
  favorites,
  myPage,
  progress,
  questionnaire,
  records,
  reminders,
  search,
  waitlist,
};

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
