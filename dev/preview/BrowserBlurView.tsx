import { View } from 'react-native';
import type { BlurViewProps } from '../../src/services/types';

export default function BrowserBlurView({ style, children }: BlurViewProps) {
  return (
    <View style={style}>
      <div className="blur-layer" />
      {children}
    </View>
  );
}
