import Animated, {
  type SharedValue,
  useAnimatedProps,
} from 'react-native-reanimated';
import Svg, {Circle, G} from 'react-native-svg';

import {usePalette} from '@/hooks/usePalette';

type Props = {progress: SharedValue<number>; side: number; thickness: number};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** An arc from twelve o'clock, drawn on the UI thread. */
export default function Ring({progress, side, thickness}: Props) {
  const palette = usePalette();
  const center = side / 2;
  const radius = (side - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: thickness,
  };

  const arc = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));

  return (
    <Svg width={side} height={side}>
      <Circle {...circle} stroke={palette.accent} strokeOpacity={0.2} />
      <G transform={`rotate(-90 ${center} ${center})`}>
        <AnimatedCircle
          {...circle}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[length, length]}
          animatedProps={arc}
        />
      </G>
    </Svg>
  );
}
