import {Text, View} from 'react-native';

import StepPicture from '@/components/pictures/StepPicture';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import type {Step} from '@/types/board';

type Props = {steps: Step[]; side?: number; limit?: number};

/** A routine at a glance: its first pictures, and how many more there are. */
export default function Thumbnails({
  steps,
  side = 36,
  limit: wantedLimit,
}: Props) {
  const besideText = useHasLargeText() ? 1 : 3;
  const limit = wantedLimit ?? besideText;
  return (
    <View aria-hidden className="flex-row items-center gap-1">
      {steps.slice(0, limit).map((step, position) => (
        <StepPicture key={position} step={step} side={side} />
      ))}
      {steps.length > limit && (
        <Text
          maxFontSizeMultiplier={1.3}
          className="text-caption font-semibold text-soft"
        >
          +{steps.length - limit}
        </Text>
      )}
    </View>
  );
}
