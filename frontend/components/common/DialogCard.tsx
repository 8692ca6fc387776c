import type {ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, Text, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import Scrim from '@/components/common/Scrim';

type Props = {title: string; children: ReactNode};

/** A card in the middle of the screen, kept above the keyboard. */
export default function DialogCard({title, children}: Props) {
  return (
    <View className="absolute inset-0">
      <Scrim />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <SafeAreaView className="flex-1">
          <ScrollView
            keyboardShouldPersistTaps="always"
            contentContainerClassName="grow items-center justify-center p-4"
          >
            <View
              role="dialog"
              className="w-full max-w-dialog gap-3 rounded-sheet border border-divider bg-page p-5"
            >
              <Text
                role="heading"
                className="text-heading font-extrabold text-ink"
              >
                {title}
              </Text>
              {children}
            </View>
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}
