import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { buildMessage } from '../../../test-support/factories/chat';
import { NETWORK_ERROR_RESULT } from '../../../test-support/fakeTransports';
import { startTestSession } from '../../../test-support/testSession';
import { writeQueued } from './outboxSlice';

const STEP_NAMES = [
  'queueMessage',
  'disconnect',
  'reconnect',
  'loseAcknowledgement',
  'restart',
  'advanceTime',
];

/** Stores each client id once, as the server's unique constraint does. */
function createMessageServer() {
  const messageServer = {
    bodiesByClientId: new Map(),
    isReachable: true,
    shouldLoseAcknowledgement: false,
    handleMessage({ clientId, body }) {
      if (!messageServer.isReachable) {
        return NETWORK_ERROR_RESULT;
      }
      messageServer.bodiesByClientId.set(clientId, body);
      if (messageServer.shouldLoseAcknowledgement) {
        messageServer.shouldLoseAcknowledgement = false;
        return new Promise(resolve =>
          setTimeout(resolve, 15_000, { error: { kind: 'timeout' } }),
        );
      }
      return buildMessage(messageServer.bodiesByClientId.size, {
        clientId,
        body,
      });
    },
  };
  return messageServer;
}

async function simulateSteps(stepNames) {
  await AsyncStorage.clear();
  const messageServer = createMessageServer();
  const routes = { 'message:send': messageServer.handleMessage };
  const queuedBodies = [];
  let session = await startTestSession(routes);

  const steps = {
    queueMessage() {
      const index = queuedBodies.length;
      const args = {
        interestId: 'interest-1',
        clientId: `client-${index}`,
        body: `Message ${index}`,
      };
      queuedBodies.push(args.body);
      session.store.dispatch(writeQueued({ type: 'sendMessage', args }));
    },
    disconnect() {
      messageServer.isReachable = false;
    },
    reconnect() {
      messageServer.isReachable = true;
      session.server.emitConnect();
    },
    loseAcknowledgement() {
      messageServer.shouldLoseAcknowledgement = true;
    },
    // Restoring the snapshot discards the flush of stop(), which a killed process never runs.
    async restart() {
      const snapshot = await AsyncStorage.getMany(
        await AsyncStorage.getAllKeys(),
      );
      await session.stop();
      await AsyncStorage.clear();
      await AsyncStorage.setMany(snapshot);
      session = await startTestSession(routes);
    },
    advanceTime: () => jest.advanceTimersByTimeAsync(120_000),
  };

  for (const stepName of [...stepNames, 'reconnect', 'advanceTime']) {
    await steps[stepName]();
    await jest.advanceTimersByTimeAsync(5);
  }
  await session.stop();
  return {
    queuedBodies,
    deliveredBodies: [...messageServer.bodiesByClientId.values()],
    remainingItems: session.store.getState().outbox.items,
  };
}

test('each message is delivered once and in order, despite disconnects, restarts and lost acknowledgements', async () => {
  const stepSequences = fc.array(fc.constantFrom(...STEP_NAMES), {
    maxLength: 40,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepSequences, async stepNames => {
      const { queuedBodies, ...outcome } = await simulateSteps(stepNames);

      expect(outcome).toEqual({
        deliveredBodies: queuedBodies,
        remainingItems: [],
      });
    }),
    { numRuns: 200, seed: 1 },
  );
});
