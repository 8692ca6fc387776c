import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import PillButton from '@/components/common/PillButton';
import Sheet from '@/components/common/Sheet';
import StepPicture from '@/components/pictures/StepPicture';
import {usePhoto} from '@/hooks/usePhoto';
import {useBoardStore} from '@/store/boardStore';
import type {Crop, Panel} from '@/types/board';
import {updatePanel} from '@/utils/board';
import {panCrop, roundCrop, zoomCrop} from '@/utils/crop';

type Props = {panel: Panel; onClose: () => void};

const ZOOM_STEP = 1.25;
const MOVE_STEP = 0.1;

/** What pinching and dragging do, with buttons. */
export default function CropSheet({panel, onClose}: Props) {
  const {t} = useTranslation();
  const photo = usePhoto(panel.photoId);
  const edit = useBoardStore(state => state.edit);
  if (!photo) return null;

  const save = (crop: Crop) =>
    edit(board => updatePanel(board, panel.id, roundCrop(crop)));
  const zoom = (factor: number) =>
    save(zoomCrop(panel, photo, factor, {x: 0, y: 0}));
  const move = (x: number, y: number) => save(panCrop(panel, photo, {x, y}));

  return (
    <Sheet title={t('crop.title')} onClose={onClose}>
      <View className="items-center gap-3 pb-4">
        <StepPicture step={panel} side={220} />
        <View className="flex-row rounded-full border border-divider bg-tint px-2">
          <IconButton
            icon="remove"
            label={t('crop.zoomOut')}
            onPress={() => zoom(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="add"
            label={t('crop.zoomIn')}
            onPress={() => zoom(ZOOM_STEP)}
          />
          <IconButton
            icon="arrow-back"
            label={t('crop.left')}
            onPress={() => move(-MOVE_STEP, 0)}
          />
          <IconButton
            icon="arrow-forward"
            label={t('crop.right')}
            onPress={() => move(MOVE_STEP, 0)}
          />
          <IconButton
            icon="arrow-up"
            label={t('crop.up')}
            onPress={() => move(0, -MOVE_STEP)}
          />
          <IconButton
            icon="arrow-down"
            label={t('crop.down')}
            onPress={() => move(0, MOVE_STEP)}
          />
        </View>
      </View>
      <PillButton label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
