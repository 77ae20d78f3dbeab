import { View } from 'react-native';
import type { BlurViewProps } from '../../src/services/types';

export default function BrowserBlurView({ style }: BlurViewProps) {
  return (
    <View style={style}>
      <div className="blur-layer" />
    </View>
  );
}
