import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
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

test('a bold Latin name in an Urdu sentence is set in the Latin typeface', () => {
  render(
    <I18nextProvider i18n={i18n.cloneInstance({ lng: 'ur' })}>
      <RichText i18nKey="sample" values={{ name: 'Maryam', count: 5 }} />
    </I18nextProvider>,
  );

  expect(screen.getByText(/Maryam/)).toHaveStyle({ fontFamily: 'Outfit-Bold' });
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
