import { act, screen } from '@testing-library/react-native';
import { buildErrorResult } from '../../../test-support/fakeTransports';
import { renderScreen } from '../../../test-support/renderScreen';
import { useOutboxItems } from '../../hooks/useOutbox';
import { writeQueued } from '../../store/outbox/outboxSlice';
import WriteStatusNote from './WriteStatusNote';

const ERROR_MESSAGE = 'Link a guardian first.';

function ScreenWithNote() {
  const [write] = useOutboxItems('updatePrivacy');
  return <WriteStatusNote write={write} />;
}

function ScreenWithoutNote() {
  return null;
}

test.each([
  ['with', ScreenWithNote],
  ['without', ScreenWithoutNote],
])('a screen %s a note shows a rejection once', async (_, component) => {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  const { store } = await renderScreen(component, {
    routes: { 'PATCH /privacy': () => response },
  });
  const write = { type: 'updatePrivacy', args: { guardianChatAccess: true } };
  await act(async () => store.dispatch(writeQueued(write)));

  resolveResponse(buildErrorResult('guardian_required', ERROR_MESSAGE));

  expect(await screen.findAllByText(ERROR_MESSAGE)).toHaveLength(1);
});
