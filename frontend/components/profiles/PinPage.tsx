import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, Text, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import IconButton from '@/components/common/IconButton';
import Avatar from '@/components/profiles/Avatar';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {Profile} from '@/types/profile';

type Props = {
  profile: Profile;
  title: string;
  message: string;
  /** For a message that changes every second. */
  spokenMessage?: string;
  isProblem: boolean;
  onCancel?: () => void;
  children: ReactNode;
};

export default function PinPage({
  profile,
  title,
  message,
  spokenMessage = message,
  isProblem,
  onCancel,
  children,
}: Props) {
  const {t} = useTranslation();
  useAnnouncement(spokenMessage);

  return (
    <SafeAreaView className="absolute inset-0 bg-page">
      <View className="flex-1">
        <ScrollView contentContainerClassName="grow flex-row flex-wrap content-center items-center justify-center gap-x-10 gap-y-3 p-5">
          <View className="w-80 max-w-full items-center gap-2">
            <Avatar profile={profile} size={56} />
            <Text
              role="heading"
              className="text-center text-heading font-extrabold text-ink"
            >
              {title}
            </Text>
            <Text
              role="alert"
              className={`min-h-11 text-center text-body ${isProblem ? 'text-danger' : 'text-soft'}`}
            >
              {message}
            </Text>
          </View>
          <View className="w-80 max-w-full items-center gap-2">{children}</View>
        </ScrollView>
        {onCancel && (
          <View className="absolute left-1.5 top-1">
            <IconButton
              icon="close"
              label={t('common.cancel')}
              onPress={onCancel}
            />
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}
