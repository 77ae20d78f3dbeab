import { nanoid } from '@reduxjs/toolkit';
import type { PushMessage, PushService } from '../../src/services/types';

const TEST_MESSAGE: PushMessage = {
  title: 'Baytain',
  body: 'This is a test notification.',
  notificationId: null,
};

export class FakePushService implements PushService {
  private readonly pushToken = `fake-push-token:${nanoid()}`;
  private readonly listeners = new Set<(message: PushMessage) => void>();

  async register(): Promise<string> {
    return this.pushToken;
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
