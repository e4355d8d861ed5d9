import { access } from './access';
import { accessLog } from './accessLog';
import { auth } from './auth';
import { common } from './common';
import { controls } from './controls';
import { errors } from './errors';
import { privacy } from './privacy';
import { profile } from './profile';
import { staff } from './staff';
import { staffStays } from './staffStays';
import { stay } from './stay';
import { validation } from './validation';

export const de = {
  access,
  accessLog,
  auth,
  common,
  controls,
  errors,
  privacy,
  profile,
  staff,
  staffStays,
  stay,
  validation,
};
