import {useTranslation} from 'react-i18next';
import {
  type AccessibilityActionEvent,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import Icon from '@/components/common/Icon';
import {LOG_HOLD_MS} from '@/constants/limits';
import {useHoldGesture} from '@/hooks/useHoldGesture';
import {useLog} from '@/hooks/useLog';

export default function LogButton() {
  const {t} = useTranslation();
  const log = useLog();
  const {hold, progress} = useHoldGesture(LOG_HOLD_MS, () =>
    log('needsMoreTime'),
  );

  // By default a tap ends at 500 ms, and a press of 550 ms would log nothing.
  const tap = Gesture.Tap()
    .maxDuration(2 * LOG_HOLD_MS)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onStart(() => log('completed'));

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: progress.get()}],
  }));

  function handleAction({nativeEvent}: AccessibilityActionEvent) {
    void log(
      nativeEvent.actionName === 'activate' ? 'completed' : 'needsMoreTime',
    );
  }

  return (
    <GestureDetector
      gesture={Gesture.Exclusive(
        hold.withTestId('log-hold'),
        tap.withTestId('log-tap'),
      )}
    >
      <View
        accessible
        collapsable={false}
        role="button"
        accessibilityHint={t('board.logHint')}
        accessibilityActions={[
          {name: 'activate', label: t('board.log')},
          {name: 'needsMoreTime', label: t('board.logMoreTime')},
        ]}
        onAccessibilityAction={handleAction}
        onAccessibilityTap={() => log('completed')}
        className="min-h-[52px] min-w-[120px] flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full bg-action px-4"
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {transformOrigin: 'left'},
            fillStyle,
          ]}
        >
          <View className="flex-1 bg-more-time" />
        </Animated.View>
        <Icon name="checkmark" size={20} color="on-action" />
        <Text
          maxFontSizeMultiplier={1.2}
          className="text-body font-bold text-on-action"
        >
          {t('board.log')}
        </Text>
      </View>
    </GestureDetector>
  );
}
