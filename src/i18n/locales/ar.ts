import account from './ar/account.json';
import auth from './ar/auth.json';
import chat from './ar/chat.json';
import common from './ar/common.json';
import discover from './ar/discover.json';
import errors from './ar/errors.json';
import guardian from './ar/guardian.json';
import interests from './ar/interests.json';
import language from './ar/language.json';
import legal from './ar/legal.json';
import notifications from './ar/notifications.json';
import offline from './ar/offline.json';
import options from './ar/options.json';
import photos from './ar/photos.json';
import premium from './ar/premium.json';
import privacy from './ar/privacy.json';
import profile from './ar/profile.json';
import profileDetail from './ar/profileDetail.json';
import profileSetup from './ar/profileSetup.json';
import safety from './ar/safety.json';
import serverErrors from './ar/serverErrors.json';
import settings from './ar/settings.json';
import shortlist from './ar/shortlist.json';
import staff from './ar/staff.json';
import verification from './ar/verification.json';

export default {
  account,
  auth,
  chat,
  common,
  discover,
  errors,
  guardian,
  interests,
  language,
  legal,
  notifications,
  offline,
  options,
  photos,
  premium,
  privacy,
  profile,
  profileDetail,
  profileSetup,
  safety,
  serverErrors,
  settings,
  shortlist,
  staff,
  verification,
};
