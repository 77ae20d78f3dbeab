import { useServices } from '../services/ServicesContext';
import type { PushService } from '../services/types';
import { useMe } from './useMe';

/** Returns undefined unless both the app and the server have a push adapter. */
export function usePushService(): PushService | undefined {
  const { push } = useServices();
  return useMe().capabilities.canSendPush ? push : undefined;
}
