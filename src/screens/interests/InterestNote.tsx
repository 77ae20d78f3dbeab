import { StyleSheet, View } from 'react-native';
import UserText from '../../components/UserText';
import { colors, radii, spacing, type ColorName } from '../../constants/theme';

type Props = { note: string; background?: ColorName };

/** Renders nothing for an empty `note`. */
export default function InterestNote({
  note,
  background = 'backgroundGrouped',
}: Props) {
  if (note === '') {
    return null;
  }
  return (
    <View style={[styles.note, { backgroundColor: colors[background] }]}>
      <UserText color="textBody">{note}</UserText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
});
