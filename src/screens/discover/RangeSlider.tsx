import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  colors,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  shadows,
} from '../../constants/theme';
import { useIsRtl } from '../../hooks/useIsRtl';
import {
  findNearestBound,
  moveBound,
  type BoundName,
  type Bounds,
} from './sliderBounds';

const THUMB_SIZE = 26;
const TRACK_INSET = MIN_TOUCH_TARGET_SIZE / 2;
/** A drag starts after this horizontal distance, unless it first covers the same vertical distance. */
const DRAG_THRESHOLD = 5;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  minimum: number;
  maximum: number;
  bounds: Bounds;
  labels: Record<BoundName, string>;
  formatValue(value: number): string;
  onChange(bounds: Bounds): void;
};

/**
 * Selects a range of integers with two thumbs. @react-native-community/slider 5.2 is no alternative:
 * in a right-to-left layout on iOS, it mirrors the track but not the drag.
 */
export default function RangeSlider({
  minimum,
  maximum,
  bounds,
  labels,
  formatValue,
  onChange,
}: Props) {
  const isRtl = useIsRtl();
  const [width, setWidth] = useState(2 * TRACK_INSET);
  const draggedBoundRef = useRef<BoundName>('lower');
  const stepWidth = (width - 2 * TRACK_INSET) / (maximum - minimum);

  /** A gesture measures `x` from the left edge in both layout directions. */
  function getValueAt(x: number): number {
    const startOffset = isRtl ? width - x : x;
    return minimum + (startOffset - TRACK_INSET) / stepWidth;
  }

  function getStartOffset(value: number): number {
    return (value - minimum) * stepWidth;
  }

  function setBound(boundName: BoundName, value: number) {
    const clampedValue = Math.min(Math.max(value, minimum), maximum);
    onChange(moveBound(bounds, boundName, Math.round(clampedValue)));
  }

  function moveNearestBound({ x }: { x: number }) {
    setBound(findNearestBound(bounds, getValueAt(x)), getValueAt(x));
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(moveNearestBound);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => {
      draggedBoundRef.current = findNearestBound(bounds, getValueAt(x));
    })
    .onUpdate(({ x }) => setBound(draggedBoundRef.current, getValueAt(x)));

  function renderThumb(boundName: BoundName) {
    const value = bounds[boundName];
    return (
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={labels[boundName]}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={formatValue(value)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          setBound(boundName, value + (actionName === 'increment' ? 1 : -1))
        }
        style={[styles.thumbTarget, { start: getStartOffset(value) }]}
      >
        <View style={styles.thumb} />
      </View>
    );
  }

  const selectionStyle = {
    marginStart: getStartOffset(bounds.lower),
    width: (bounds.upper - bounds.lower) * stepWidth,
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.selection, selectionStyle]} />
        </View>
        {renderThumb('lower')}
        {renderThumb('upper')}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the visible thumbs, not their touch targets, with the gutter.
  slider: {
    justifyContent: 'center',
    height: MIN_TOUCH_TARGET_SIZE,
    marginHorizontal: THUMB_SIZE / 2 - TRACK_INSET,
  },
  track: {
    marginHorizontal: TRACK_INSET - THUMB_SIZE / 2,
    paddingHorizontal: THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTintBorder,
  },
  selection: { height: 4, backgroundColor: colors.primary },
  thumbTarget: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
