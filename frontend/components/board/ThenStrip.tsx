import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import StepPicture from '@/components/pictures/StepPicture';
import type {Panel} from '@/types/board';

type Props = {panel: Panel};

/** Keeps what the child is working toward in sight while the board scrolls. */
export default function ThenStrip({panel}: Props) {
  const {t} = useTranslation();

  return (
    <View
      aria-hidden
      testID="then-strip"
      className="absolute inset-x-0 bottom-0 flex-row items-center gap-3 bg-then px-4 py-1.5"
    >
      <Text
        maxFontSizeMultiplier={1.2}
        className="text-support font-extrabold uppercase tracking-wide text-on-tag"
      >
        {t('board.then')}
      </Text>
      <StepPicture step={panel} side={40} />
      <Text
        maxFontSizeMultiplier={1.2}
        className="flex-1 text-body font-bold text-on-tag"
      >
        {panel.label}
      </Text>
    </View>
  );
}
