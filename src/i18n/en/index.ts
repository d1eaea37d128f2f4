import { assistant } from './assistant';
import { auth } from './auth';
import { booking } from './booking';
import { carer } from './carer';
import { codes } from './codes';
import { common } from './common';
import { emergency } from './emergency';
import { family } from './family';
import { home } from './home';
import { medication } from './medication';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { payment } from './payment';
import { privacy } from './privacy';
import { report } from './report';
import { settings } from './settings';
import { staff } from './staff';
import { staffPayments } from './staffPayments';

export const en = {
  common,
  codes,
  navigation,
  auth,
  settings,
  notifications,
  booking,
  payment,
  family,
  home,
  privacy,
  medication,
  carer,
  report,
  emergency,
  assistant,
  staff,
  staffPayments,
};
