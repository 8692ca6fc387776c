import Svg, {Circle, G, Path} from 'react-native-svg';

import {AVATAR_COLORS} from '@/constants/palette';
import {usePalette} from '@/hooks/usePalette';

export default function SmilingStar() {
  const ink = usePalette()['on-tag'];

  return (
    <Svg width={132} height={132} viewBox="0 0 72 72">
      <G
        stroke={ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          fill={AVATAR_COLORS.honey}
          d="M36 6l10.5 17.5L66.4 28 53 43.5l1.8 20.4L36 56l-18.8 7.9L19 43.5 5.6 28l19.9-4.5z"
        />
        <Path fill="none" d="M30 42c3 4 9 4 12 0" />
      </G>
      <Circle cx={29} cy={35} r={2} fill={ink} />
      <Circle cx={43} cy={35} r={2} fill={ink} />
    </Svg>
  );
}
