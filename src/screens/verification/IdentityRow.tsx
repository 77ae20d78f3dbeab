import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import { rowStyles } from '../../components/rowStyles';
import RowText from '../../components/RowText';
import Touchable from '../../components/Touchable';
import { useActor } from '../../hooks/useActor';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';

/** The profile details that the reviewer compares with the ID. */
export default function IdentityRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { displayName, dob } = useActor().profile;
  const isLargeText = useIsLargeText();
  const editLabel = (
    <AppText color="primary" weight="bold">
      {t('common.edit')}
    </AppText>
  );

  return (
    <Touchable
      onPress={() => navigation.navigate('EditProfile')}
      style={rowStyles.row}
    >
      {!isLargeText && <IconCircle icon={UserRound} />}
      <RowText
        title={t('verification.identity.title')}
        description={t('verification.identity.description', {
          name: displayName,
          birthDate: formatDate(dob),
        })}
      >
        {isLargeText && editLabel}
      </RowText>
      {!isLargeText && editLabel}
    </Touchable>
  );
}
