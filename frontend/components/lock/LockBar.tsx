import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import Icon from '@/components/common/Icon';
import Ring from '@/components/common/Ring';
import {UNLOCK_HOLD_MS} from '@/constants/limits';
import {useBackButton} from '@/hooks/useBackButton';
import {useHoldGesture} from '@/hooks/useHoldGesture';
import {useLock} from '@/hooks/useLock';

export default function LockBar() {
  const {t} = useTranslation();
  const {unlock} = useLock();
  const {hold, progress} = useHoldGesture(UNLOCK_HOLD_MS, unlock);
  const whileHeld = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  // Back would leave the app.
  useBackButton(() => {});

  return (
    <View className="min-h-14 items-end justify-center px-1.5">
      <Animated.View aria-hidden style={whileHeld}>
        <View className="flex-row items-center gap-3">
          <Text maxFontSizeMultiplier={1.3} className="text-support text-soft">
            {t('lock.keepHolding')}
          </Text>
          <Ring progress={progress} side={48} thickness={4} />
        </View>
      </Animated.View>
      <GestureDetector gesture={hold.withTestId('unlock-hold')}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={t('lock.holdToUnlock')}
          accessibilityActions={[{name: 'unlock', label: t('lock.unlock')}]}
          onAccessibilityAction={unlock}
          className="absolute right-1.5 h-12 w-12 items-center justify-center"
        >
          <Icon name="lock-closed-outline" color="soft" />
        </View>
      </GestureDetector>
    </View>
  );
}
