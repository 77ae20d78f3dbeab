import { render, screen } from '@testing-library/react-native';
import { colors } from '../constants/theme';
import i18n from '../i18n/i18n';
import RichText from './RichText';

i18n.addResourceBundle('en', 'translation', {
  sample_other:
    '<highlight>{{name, isolate}}</highlight> shares <bold>{{count}}</bold> values',
});

test('a highlight element is drawn in the primary color', () => {
  render(<RichText i18nKey="sample" values={{ name: 'Maryam', count: 5 }} />);

  expect(screen.getByText('Maryam')).toHaveStyle({ color: colors.primary });
});

test.each([
  '<b>x</b>',
  '</highlight><bold>x</bold>',
  '{{count}}',
  '$t(common.save)',
  '$& 100% "O’Neil"',
  '&#60; &amp;',
])('the value %s is shown literally', name => {
  render(<RichText i18nKey="sample" values={{ name, count: 5 }} />);

  expect(screen.getByText(`${name} shares 5 values`)).toBeOnTheScreen();
});
