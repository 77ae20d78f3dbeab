import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import IconCircle from '../../components/IconCircle';
import { spacing } from '../../constants/theme';
import NoticeRow from './NoticeRow';

const SECTION_NAMES = ['about', 'faith', 'career', 'preferences'] as const;

export default function LockedSections() {
  const { t } = useTranslation();

  return (
    <Card>
      <NoticeRow
        icon={ShieldCheck}
        title={t('profileDetail.locked.title')}
        description={t('profileDetail.locked.description')}
      />
      {SECTION_NAMES.map(sectionName => (
        <Fragment key={sectionName}>
          <Divider />
          <View style={styles.row}>
            <AppText
              variant="label"
              weight="medium"
              color="textBody"
              style={styles.title}
            >
              {t(`profileDetail.sections.${sectionName}`)}
            </AppText>
            <View
              accessible
              role="img"
              aria-label={t('profileDetail.locked.section')}
            >
              <IconCircle icon={LockKeyhole} tone="neutral" size={28} />
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
