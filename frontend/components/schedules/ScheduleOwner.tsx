import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import Avatar from '@/components/profiles/Avatar';
import {useActiveProfile} from '@/hooks/useActiveProfile';

export default function ScheduleOwner() {
  const {t} = useTranslation();
  const profile = useActiveProfile();

  return (
    <View className="flex-row items-center gap-1.5">
      <Avatar profile={profile} size={20} />
      <Text className="flex-1 text-support text-soft">
        {t('schedules.forChild', {name: profile.name})}
      </Text>
    </View>
  );
}
