import {useIsFocused} from 'expo-router';
import {useEffect} from 'react';
import {Pressable, Text, View} from 'react-native';

import AnnouncedText from '@/components/common/AnnouncedText';
import {TOAST_MS} from '@/constants/limits';
import {useIsForeground} from '@/hooks/useIsForeground';
import {type ToastAction, useToastStore} from '@/store/toastStore';

/** Sits at the foot of its parent, and so never over a toolbar or footer. */
export default function Toast() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const toast = useToastStore(state => (isFocused ? state.toast : null));
  const dismiss = useToastStore(state => state.dismiss);

  useEffect(() => {
    if (!toast) return;

    if (!isForeground) return dismiss();
    const timeout = setTimeout(dismiss, TOAST_MS);
    return () => clearTimeout(timeout);
  }, [toast, isForeground, dismiss]);

  if (!toast) return null;

  function handleAction({onPress}: ToastAction) {
    dismiss();
    onPress();
  }

  return (
    <View className="absolute bottom-3 w-[92%] max-w-dialog flex-row flex-wrap items-center justify-end self-center rounded-card bg-ink pl-4 pr-1.5">
      <AnnouncedText className="shrink grow py-3.5 pr-2.5 text-support font-semibold text-page">
        {toast.message}
      </AnnouncedText>
      <View className="max-w-full flex-row flex-wrap justify-end">
        {toast.actions.map(action => (
          <Pressable
            key={action.label}
            role="button"
            onPress={() => handleAction(action)}
            className="min-h-12 justify-center px-2.5 active:opacity-60"
          >
            <Text className="text-support font-bold text-page underline">
              {action.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
