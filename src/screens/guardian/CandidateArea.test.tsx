import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { KeyboardAvoidingView, StatusBar, Text } from 'react-native';
import {
  buildGuardianMe,
  buildLinkedCandidate,
  buildLinkedCandidates,
} from '../../../test-support/factories/guardians';
import {
  buildErrorResult,
  NETWORK_ERROR_RESULT,
} from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import Screen from '../../components/Screen';
import { useActor } from '../../hooks/useActor';
import { writeQueued } from '../../store/outbox/outboxSlice';
import CandidateArea from './CandidateArea';
import CandidateLinkGroup from './CandidateLinkGroup';

const PROFILE_ID = 'profile-maryam';
const OTHER_CANDIDATE = buildLinkedCandidate({
  linkId: 'link-2',
  profileId: 'profile-omar',
  displayName: 'Omar',
  city: 'Leeds',
});

function NestedScreen() {
  return (
    <Screen>
      <Text>{useActor().profile.city}</Text>
      <CandidateLinkGroup />
    </Screen>
  );
}

function AreaScreen() {
  return (
    <CandidateArea profileId={PROFILE_ID} onClose={jest.fn()}>
      <NestedScreen />
    </CandidateArea>
  );
}

function createMeRoute(candidateResult) {
  return ({ params }) =>
    params.actingProfileId
      ? candidateResult
      : buildGuardianMe({ profile: null });
}

function createEdit(actingProfileId) {
  return writeQueued({ type: 'editProfile', args: { actingProfileId } });
}

async function renderArea() {
  const result = await renderScreen(AreaScreen, {
    routes: {
      'GET /me': createMeRoute(buildGuardianMe()),
      'GET /linked-candidates': buildLinkedCandidates([
        buildLinkedCandidate(),
        OTHER_CANDIDATE,
      ]),
      'PATCH /profile': NETWORK_ERROR_RESULT,
    },
  });
  await screen.findByText('Manchester');
  return result;
}

function endLinkByEvent({ server }) {
  server.routes['GET /me'] = NETWORK_ERROR_RESULT;
  server.routes['GET /linked-candidates'] = NETWORK_ERROR_RESULT;
  server.emitServerEvent('guardian:unlink', { profileId: PROFILE_ID });
}

function endLinkBeforeReconnection({ server }) {
  server.routes['GET /me'] = createMeRoute(
    buildErrorResult('guardian_link_inactive'),
  );
  server.routes['GET /linked-candidates'] = buildLinkedCandidates([
    OTHER_CANDIDATE,
  ]);
  server.emitConnect();
}

function endLinkBeforeRequest({ server, store }) {
  server.routes['PATCH /profile'] = buildErrorResult('guardian_link_inactive');
  server.routes['GET /linked-candidates'] = buildLinkedCandidates([
    OTHER_CANDIDATE,
  ]);
  store.dispatch(createEdit(PROFILE_ID));
}

async function leaveSearch() {
  await pressButton('Leave Maryam’s search');
  await pressButton('Leave');
}

beforeEach(() => {
  jest.spyOn(Image, 'clearDiskCache').mockReset().mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockReset().mockResolvedValue(true);
});

test.each([
  ['an event', endLinkByEvent],
  ['a reconnection', endLinkBeforeReconnection],
  ['a rejected request', endLinkBeforeRequest],
])(
  '%s reveals an ended link and erases the candidate',
  async (_name, endLink) => {
    const result = await renderArea();

    await act(async () => endLink(result));

    expect(
      await screen.findByText('You no longer act for Maryam'),
    ).toBeVisible();
    expect(JSON.stringify(result.store.getState())).not.toContain('Manchester');
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  },
);

test('an ended link discards only the queued writes of its candidate', async () => {
  const { server, store } = await renderArea();
  await act(async () => {
    store.dispatch(createEdit(PROFILE_ID));
    store.dispatch(createEdit(OTHER_CANDIDATE.profileId));
  });

  await act(async () => endLinkByEvent({ server }));

  expect(store.getState().outbox.items.map(item => item.args)).toEqual([
    { actingProfileId: OTHER_CANDIDATE.profileId },
  ]);
});

test('leaving the search closes the area', async () => {
  const { server } = await renderArea();
  server.routes['DELETE /guardian-links/link-1'] = {};
  server.routes['GET /linked-candidates'] = buildLinkedCandidates();

  await leaveSearch();

  expect(await screen.findByText('You no longer act for Maryam')).toBeVisible();
});

test('leaving the search offline is shown as not applied', async () => {
  const { server } = await renderArea();
  server.routes['DELETE /guardian-links/link-1'] = NETWORK_ERROR_RESULT;

  await leaveSearch();

  expect(await screen.findByText('Not applied yet')).toBeVisible();
});

test('a nested screen adds the bar height to its keyboard offset', async () => {
  await renderArea();

  fireEvent(screen.getByText('Acting for'), 'layout', {
    nativeEvent: { layout: { height: 44 } },
  });

  expect(
    screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset,
  ).toBe(44);
});

test('only the bar sets the status bar style', async () => {
  await renderArea();

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'light-content',
  );
});
