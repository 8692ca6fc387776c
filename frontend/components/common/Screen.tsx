import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import Covered from '@/components/common/Covered';
import ScreenHeader from '@/components/common/ScreenHeader';
import Toast from '@/components/common/Toast';
import UnsavedNotice from '@/components/common/UnsavedNotice';

type Props = {
  title: string;
  exit?: 'back' | 'close';
  /** A control at the right of the header. */
  action?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A sheet or prompt over the whole screen. */
  overlay?: ReactNode;
  /** A `ScrollBody` or a list. */
  children: ReactNode;
};

export default function Screen({
  title,
  exit = 'back',
  action,
  footer,
  overlay,
  children,
}: Props) {
  return (
    <Covered by={overlay}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <SafeAreaView className="flex-1">
          <View className="w-full max-w-page flex-1 self-center">
            <ScreenHeader title={title} exit={exit} action={action} />
            <UnsavedNotice />
            <View className="flex-1">
              {children}
              <Toast />
            </View>
            {footer && <View className="gap-2 px-5 py-3">{footer}</View>}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Covered>
  );
}
