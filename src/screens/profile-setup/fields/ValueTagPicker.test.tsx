import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../test-support/renderScreen';
import { valueTagValues } from '../../../api/schema.generated';
import ValueTagPicker from './ValueTagPicker';

function PickerWithNineTags() {
  return (
    <ValueTagPicker
      label="Values"
      selectedTags={valueTagValues.slice(0, 9)}
      onChange={jest.fn()}
    />
  );
}

test('selecting the tenth tag states the limit', async () => {
  await renderScreen(PickerWithNineTags);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Modesty' }));

  expect(await screen.findByText('10 of 10 selected')).toBeOnTheScreen();
});
