import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { iconSizes } from '../../constants/theme';

type Props = { label: string };

/** The line of a list card that states a guardian's involvement. */
export default function GuardianLabel({ label }: Props) {
  return (
    <View style={styles.row}>
      <Icon icon={UsersRound} size={iconSizes.sm} color="info" />
      <AppText
        variant="secondary"
        weight="medium"
        color="info"
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
