import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import '../i18n/i18n';
import TextField from './TextField';

test('the counter counts code points', () => {
  render(<TextField label="Note" value="😊😊" maxCodePoints={300} />);

  expect(screen.getByText('2/300')).toBeOnTheScreen();
});

test('text over the limit is kept', () => {
  render(<TextField label="Note" value="abcd" maxCodePoints={3} />);

  expect(screen.getByDisplayValue('abcd')).not.toHaveProp('maxLength');
});

test('an error is announced', () => {
  render(<TextField label="Name" value="" error="Enter your name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter your name.',
  );
});

test.each([
  [false, 'rtl'],
  [true, 'ltr'],
])(
  'Urdu text with isLeftToRight=%s is %s',
  (isLeftToRight, writingDirection) => {
    render(
      <TextField label="Name" value="عائشہ" isLeftToRight={isLeftToRight} />,
    );

    expect(screen.getByLabelText('Name')).toHaveStyle({ writingDirection });
  },
);
