import account from './ur/account.json';
import auth from './ur/auth.json';
import chat from './ur/chat.json';
import common from './ur/common.json';
import discover from './ur/discover.json';
import errors from './ur/errors.json';
import guardian from './ur/guardian.json';
import interests from './ur/interests.json';
import language from './ur/language.json';
import legal from './ur/legal.json';
import notifications from './ur/notifications.json';
import offline from './ur/offline.json';
import options from './ur/options.json';
import photos from './ur/photos.json';
import premium from './ur/premium.json';
import privacy from './ur/privacy.json';
import profile from './ur/profile.json';
import profileDetail from './ur/profileDetail.json';
import profileSetup from './ur/profileSetup.json';
import safety from './ur/safety.json';
import serverErrors from './ur/serverErrors.json';
import settings from './ur/settings.json';
import shortlist from './ur/shortlist.json';
import staff from './ur/staff.json';
import verification from './ur/verification.json';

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
