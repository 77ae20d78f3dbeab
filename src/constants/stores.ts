import type { Store } from '../api/schema.generated';

export const SUBSCRIPTION_MANAGEMENT_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};
