import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import writing from '@/assets/writing.json';

interface Props {
  size?: number;
  /** Repeats through a wait. Otherwise it is written once and rests. */
  loop?: boolean;
}

export function WritingAnimation({ size = 120, loop = false }: Props): ReactElement {
  const reducedMotion = useReducedMotion();
  const box = { width: size, height: size };
  return (
    <View aria-hidden className="self-center" style={box}>
      <LottieView
        source={writing}
        autoPlay
        loop={loop && !reducedMotion}
        style={box}
        webStyle={box}
      />
    </View>
  );
}
