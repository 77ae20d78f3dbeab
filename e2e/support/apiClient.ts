import { randomUUID } from 'node:crypto';
import { valueTagValues } from '../../src/api/schema.generated';
import { API_URL } from './addresses';

/** Arranges a test's data. A member is `{token, userId, profileId, phoneOrEmail}`. */
export function createApiClient(request) {
  // The candidates of one test share these tags, so they rank first in each other's Discover.
  const values = pickRandomItems(valueTagValues, 6);

  async function sendRequest(method, path, member, data) {
    const response = await request.fetch(`${API_URL}${path}`, {
      method,
      data,
      headers: member ? { Authorization: `Bearer ${member.token}` } : {},
      failOnStatusCode: true,
    });
    return response.json();
  }

  function createFixture(name, data) {
    return sendRequest('POST', `/dev/${name}`, null, data);
  }

  function sendInterest(sender, recipient, note = '') {
    return sendRequest('POST', '/interests', sender, {
      clientId: randomUUID(),
      toProfileId: recipient.profileId,
      note,
    });
  }

  async function createAcceptedInterest(sender, recipient) {
    const interest = await sendInterest(sender, recipient);
    return sendRequest('POST', `/interests/${interest.id}/accept`, recipient);
  }

  async function getSignInCode(phoneOrEmail) {
    const messages = await sendRequest('GET', '/dev/sent-messages');
    const { text } = messages.find(
      message => message.recipient === phoneOrEmail,
    );
    return text.match(/\d{6}/)[0];
  }

  return {
    values,
    sendRequest,
    sendInterest,
    createAcceptedInterest,
    getSignInCode,
    createCandidate: (gender, displayName, overrides = {}) =>
      createFixture('candidates', {
        gender,
        displayName,
        values,
        ...overrides,
      }),
    createGuardian: (displayName, candidates = []) =>
      createFixture('guardians', {
        displayName,
        candidateIds: candidates.map(candidate => candidate.profileId),
      }),
    createStaff: () => createFixture('staff'),
    createSession: phoneOrEmail => createFixture('sessions', { phoneOrEmail }),
    backdateRow: (table, id, hours) =>
      createFixture('backdate', { table, id, hours }),
  };
}

function pickRandomItems(items, count) {
  const pickedItems = new Set();
  while (pickedItems.size < count) {
    pickedItems.add(items[Math.floor(Math.random() * items.length)]);
  }
  return [...pickedItems];
}
