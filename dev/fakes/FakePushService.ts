import { nanoid } from '@reduxjs/toolkit';
import type { PushMessage, PushService } from '../../src/services/types';

const TEST_MESSAGE: PushMessage = {
  title: 'Baytain',
  body: 'This is a test notification.',
  notificationId: null,
};

export class FakePushService implements PushService {
  private pushToken: string | null = null;
  private readonly listeners = new Set<(message: PushMessage) => void>();

  async register(): Promise<string> {
    this.pushToken ??= `fake-push-token:${nanoid()}`;
    return this.pushToken;
  }

  async unregister(): Promise<void> {
    this.pushToken = null;
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emitTestNotification(message: PushMessage = TEST_MESSAGE): void {
    this.listeners.forEach(listener => listener(message));
  }
}
