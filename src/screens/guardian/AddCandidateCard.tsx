import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import RowText from '../../components/RowText';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

type Props = { isLimitReached: boolean; onEnterCode: () => void };

export default function AddCandidateCard({
  isLimitReached,
  onEnterCode,
}: Props) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card isTinted>
      <View style={styles.prompt}>
        {!isLargeText && (
          <IconCircle icon={UserRoundPlus} tone="surface" size={42} />
        )}
        <RowText
          title={t('guardian.home.addTitle')}
          description={t(
            isLimitReached
              ? 'guardian.home.limitMessage'
              : 'guardian.home.addMessage',
          )}
        />
      </View>
      {!isLimitReached && (
        <Button
          label={t('guardian.home.enterCode')}
          variant="outline"
          size="compact"
          onPress={onEnterCode}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
