import { startTestSession } from '../../test-support/testSession';
import { draftChanged } from './chatDraftsSlice';
import { eraseAccountData } from './session';

beforeEach(async () => {
  const { stop, store } = await startTestSession();
  store.dispatch(draftChanged({ interestId: 'interest-1', text: 'Salaam' }));
  await stop();
});

async function readDraftsAfterRestart() {
  const { store } = await startTestSession();
  return store.getState().chatDrafts.textByInterestId;
}

test('a draft is restored after a restart', async () => {
  expect(await readDraftsAfterRestart()).toEqual({ 'interest-1': 'Salaam' });
});

test('sign-out erases the drafts', async () => {
  await eraseAccountData();

  expect(await readDraftsAfterRestart()).toEqual({});
});
