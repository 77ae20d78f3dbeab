import account from './en/account.json';
import auth from './en/auth.json';
import chat from './en/chat.json';
import common from './en/common.json';
import discover from './en/discover.json';
import errors from './en/errors.json';
import guardian from './en/guardian.json';
import interests from './en/interests.json';
import language from './en/language.json';
import legal from './en/legal.json';
import notifications from './en/notifications.json';
import offline from './en/offline.json';
import options from './en/options.json';
import photos from './en/photos.json';
import premium from './en/premium.json';
import privacy from './en/privacy.json';
import profile from './en/profile.json';
import profileDetail from './en/profileDetail.json';
import profileSetup from './en/profileSetup.json';
import safety from './en/safety.json';
import settings from './en/settings.json';
import shortlist from './en/shortlist.json';
import staff from './en/staff.json';
import verification from './en/verification.json';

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
  settings,
  shortlist,
  staff,
  verification,
};
