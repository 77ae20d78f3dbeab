import { render, screen } from '@testing-library/react-native';
import '../i18n/i18n';
import { isolateText } from '../utils/textDirection';
import AppText from './AppText';

test.each([
  ['Maryam', 'Outfit-Regular'],
  ['مریم', 'NotoNastaliqUrdu-Regular'],
])('the name %s in an Urdu sentence is set in %s', (name, fontFamily) => {
  render(
    <AppText language="ur">{`${isolateText(name, 'rtl')} کی طرف سے`}</AppText>,
  );

  expect(screen.getByText(name, { exact: false })).toHaveStyle({ fontFamily });
});

test('a Latin name alone is set in the Latin typeface', () => {
  render(<AppText language="ur">Kamran</AppText>);

  expect(screen.getByText('Kamran')).toHaveStyle({
    fontFamily: 'Outfit-Regular',
  });
});
