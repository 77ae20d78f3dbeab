import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import { colors, radii, spacing } from '../../constants/theme';
import NoticeRow from './NoticeRow';

const SECTION_NAMES = ['about', 'faith', 'career', 'preferences'] as const;

export default function LockedSections() {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <NoticeRow
          icon={ShieldCheck}
          title={t('profileDetail.locked.title')}
          description={t('profileDetail.locked.description')}
        />
      </Card>
      {SECTION_NAMES.map(sectionName => (
        <Card
          key={sectionName}
          title={t(`profileDetail.sections.${sectionName}`)}
        >
          <View
            accessible
            role="img"
            aria-label={t('profileDetail.locked.section')}
            style={styles.row}
          >
            <IconCircle icon={LockKeyhole} tone="neutral" />
            <View style={styles.bars}>
              <View style={styles.bar} />
              <View style={[styles.bar, styles.shortBar]} />
            </View>
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bars: { flex: 1, gap: spacing.sm },
  bar: {
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  shortBar: { width: '60%' },
});
