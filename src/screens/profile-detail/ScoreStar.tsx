import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import AppText from '../../components/AppText';
import { colors } from '../../constants/theme';

const SIZE = 96;
const VERTEX_COUNT = 16;
/** The inner radius of two overlapping squares, relative to their outer radius. */
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

function createStarPoints(outerRadius: number): string {
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const radius = outerRadius * (index % 2 === 0 ? 1 : INNER_RADIUS_RATIO);
    return [
      SIZE / 2 + radius * Math.cos(angle),
      SIZE / 2 + radius * Math.sin(angle),
    ];
  }).join(' ');
}

const OUTLINE_POINTS = createStarPoints(47);
const FILL_POINTS = createStarPoints(41);

type Props = { score: number };

export default function ScoreStar({ score }: Props) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('common.valuesScore', { score })}>
      <Svg width={SIZE} height={SIZE}>
        <Polygon
          points={OUTLINE_POINTS}
          fill="none"
          stroke={colors.goldOnPrimary}
        />
        <Polygon points={FILL_POINTS} fill={colors.surface} />
      </Svg>
      <View style={styles.label}>
        <AppText
          variant="title"
          color="primary"
          language="en"
          allowFontScaling={false}
          style={styles.score}
        >
          {score}
          <AppText
            weight="bold"
            color="primary"
            language="en"
            allowFontScaling={false}
          >
            %
          </AppText>
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  score: { fontSize: 23 },
});
