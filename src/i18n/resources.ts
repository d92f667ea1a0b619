import * as account from './strings/account';
import * as attendees from './strings/attendees';
import * as auth from './strings/auth';
import * as boothCode from './strings/boothCode';
import * as boothScan from './strings/boothScan';
import * as candidates from './strings/candidates';
import * as chat from './strings/chat';
import * as checkIn from './strings/checkIn';
import * as common from './strings/common';
import * as enums from './strings/enums';
import * as exhibitors from './strings/exhibitors';
import * as exitScan from './strings/exitScan';
import * as fairs from './strings/fairs';
import * as home from './strings/home';
import * as notifications from './strings/notifications';
import * as passkeys from './strings/passkeys';
import * as points from './strings/points';
import * as profile from './strings/profile';
import * as reception from './strings/reception';
import * as scanner from './strings/scanner';

export function getStrings<Language extends 'en' | 'ja'>(language: Language) {
  return {
    account: account[language],
    attendees: attendees[language],
    auth: auth[language],
    boothCode: boothCode[language],
    boothScan: boothScan[language],
    candidates: candidates[language],
    chat: chat[language],
    checkIn: checkIn[language],
    common: common[language],
    enums: enums[language],
    exhibitors: exhibitors[language],
    exitScan: exitScan[language],
    fairs: fairs[language],
    home: home[language],
    notifications: notifications[language],
    passkeys: passkeys[language],
    points: points[language],
    profile: profile[language],
    reception: reception[language],
    scanner: scanner[language],
  };
}
