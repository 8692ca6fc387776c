import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import PanelCard, {type CardProps} from '@/components/board/PanelCard';
import PanelLabel from '@/components/board/PanelLabel';
import PanelPicture from '@/components/board/PanelPicture';
import Icon from '@/components/common/Icon';
import {tutorialTargets} from '@/components/tutorial/targets';
import {LIFT_SHADOW} from '@/constants/palette';
import {useCurrentPanel} from '@/hooks/useCurrentPanel';
import {useLabelVoice} from '@/hooks/useLabelVoice';
import {usePanelWords} from '@/hooks/usePanelWords';
import {type SwapArea, useSwapDrag} from '@/hooks/useSwapDrag';
import {useBoardOverlayStore} from '@/store/boardOverlayStore';
import {hasPicture} from '@/utils/pictures';

type Props = CardProps & {swapArea: SwapArea};

const LAYER: ViewStyle = {...StyleSheet.absoluteFill, pointerEvents: 'none'};

export default function EditablePanel({panel, plan, height, swapArea}: Props) {
  const {t} = useTranslation();
  const {name, description} = usePanelWords(panel);
  const current = useCurrentPanel();
  const sayLabel = useLabelVoice();
  const swap = useSwapDrag(swapArea, panel.position);
  const openOverlay = useBoardOverlayStore(state => state.open);

  const panelId = panel.id;
  const targets = panel.role === 'first' ? tutorialTargets : undefined;

  function handlePress() {
    sayLabel(panel);
    openOverlay({kind: hasPicture(panel) ? 'actions' : 'picture', panelId});
  }

  return (
    <Animated.View
      testID={`card-${panel.position}`}
      style={swap.cardStyle}
      onLayout={({nativeEvent}) =>
        swapArea.setFrame(panel.position, nativeEvent.layout)
      }
    >
      <Animated.View style={[LAYER, swap.liftStyle]}>
        <View
          className="flex-1 rounded-panel"
          style={{boxShadow: LIFT_SHADOW}}
        />
      </Animated.View>
      <PanelCard panel={panel} plan={plan} height={height}>
        <Pressable
          role="button"
          aria-label={description}
          aria-selected={current?.id === panelId}
          onPress={handlePress}
          className="items-center active:opacity-80"
          style={{paddingTop: plan.headroom}}
        >
          <View ref={targets?.picture} collapsable={false}>
            <PanelPicture panel={panel} side={plan.pictureSide} isEditable />
          </View>
        </Pressable>
        <Pressable
          role="button"
          aria-label={t(
            panel.label ? 'board.editLabelOf' : 'board.addLabelTo',
            {name},
          )}
          onPress={() => openOverlay({kind: 'label', panelId})}
          className="grow active:opacity-60"
        >
          <PanelLabel
            label={panel.label}
            size={plan.labelSize}
            placeholder={t('board.addLabel')}
          />
        </Pressable>
        <GestureDetector gesture={swap.gesture}>
          <View
            testID={`handle-${panel.position}`}
            collapsable={false}
            className="absolute right-0 top-0"
          >
            <View
              ref={targets?.handle}
              collapsable={false}
              className="h-12 w-12 items-end pr-2.5 pt-1.5"
            >
              <Icon name="reorder-two-outline" color="soft" />
            </View>
          </View>
        </GestureDetector>
      </PanelCard>
      <Animated.View
        testID={`drop-light-${panel.position}`}
        style={[LAYER, swap.targetStyle]}
      >
        <View className="flex-1 rounded-panel bg-accent" />
      </Animated.View>
    </Animated.View>
  );
}
