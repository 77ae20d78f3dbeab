import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NETWORK_ERROR_RESULT } from '../../../test-support/fakeTransports';
import { pressButton } from '../../../test-support/pressButton';
import { renderScreen } from '../../../test-support/renderScreen';
import HelpScreen from './HelpScreen';

const HELP_DOCUMENT = {
  title: 'Help',
  summary: 'Answers.',
  sections: [{ heading: 'Can I take a break?', paragraph: 'Yes.', items: [] }],
  otherDocuments: [{ slug: 'safety-advice', title: 'Safety advice' }],
  supportEmail: 'support@baytain.example',
};

function renderHelp(response = HELP_DOCUMENT) {
  return renderScreen(HelpScreen, {
    routes: { 'GET /documents/help': response },
  });
}

test('requests the document in the interface language', async () => {
  const { server } = await renderHelp();

  await screen.findByText('Answers.');

  expect(server.listRequests('GET /documents/help')).toMatchObject([
    { params: { language: 'en' } },
  ]);
});

test('expands a question', async () => {
  await renderHelp();

  await pressButton('Can I take a break?');

  expect(screen.getByRole('button', { expanded: true })).toBeVisible();
  expect(screen.getByText('Yes.')).toBeVisible();
});

test('opens another document', async () => {
  const { onNavigate } = await renderHelp();

  await pressButton('Safety advice');

  expect(onNavigate).toHaveBeenCalledWith('Document', {
    slug: 'safety-advice',
  });
});

test('opens an e-mail to the operator', async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderHelp();

  await userEvent.press(
    await screen.findByRole('link', { name: /Write to us/ }),
  );

  expect(Linking.openURL).toHaveBeenCalledWith(
    'mailto:support@baytain.example',
  );
});

test('Retry loads the document after a network error', async () => {
  const { server } = await renderHelp(NETWORK_ERROR_RESULT);
  await screen.findByText('You are offline');
  server.routes['GET /documents/help'] = HELP_DOCUMENT;

  await pressButton('Retry');

  expect(await screen.findByText('Answers.')).toBeVisible();
});
