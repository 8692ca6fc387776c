import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Thumbnails from '@/components/pictures/Thumbnails';
import {MAX_PANELS} from '@/types/bounds';
import type {QuickBoard} from '@/types/routine';

type Props = {
  quickBoard: QuickBoard;
  onLoad: () => void;
  onOptions: () => void;
};

/** Seven of them fit across the narrowest phone. */
const THUMBNAIL_SIDE_PT = 40;

export default function QuickBoardCard({quickBoard, onLoad, onOptions}: Props) {
  const {t} = useTranslation();
  const {name, snapshot} = quickBoard;

  return (
    <View className="rounded-card bg-panel">
      <Pressable
        role="button"
        aria-label={t('quickBoards.load', {name})}
        onPress={onLoad}
        className="gap-2 px-3.5 py-3 active:opacity-60"
      >
        <View className="pr-10">
          <Text className="text-body font-bold text-ink">{name}</Text>
          <Text className="text-support text-soft">
            {t('quickBoards.steps', {number: snapshot.panels.length})}
          </Text>
        </View>
        <Thumbnails
          steps={snapshot.panels}
          side={THUMBNAIL_SIDE_PT}
          limit={MAX_PANELS}
        />
      </Pressable>
      <View className="absolute right-1 top-1">
        <IconButton
          icon="ellipsis-horizontal"
          label={t('quickBoards.options', {name})}
          onPress={onOptions}
        />
      </View>
    </View>
  );
}
