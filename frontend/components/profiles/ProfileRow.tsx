import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import Icon from '@/components/common/Icon';
import RowText from '@/components/common/RowText';
import Avatar from '@/components/profiles/Avatar';
import type {Profile} from '@/types/profile';

type Props = {
  profile: Profile;
  isActive?: boolean;
  onPress: () => void;
  /** A second control at the end of the row. */
  children?: ReactNode;
};

export default function ProfileRow({
  profile,
  isActive,
  onPress,
  children,
}: Props) {
  const {t} = useTranslation();

  return (
    <View className="flex-row items-center border-b border-divider">
      <Pressable
        role="button"
        aria-label={profile.name}
        aria-selected={isActive}
        onPress={onPress}
        className="min-h-16 flex-1 flex-row items-center gap-3.5 py-2.5 active:opacity-60"
      >
        <Avatar profile={profile} size={40} />
        <RowText
          label={profile.name}
          hint={profile.hasPin ? t('profiles.hasPin') : undefined}
        />
        {isActive && <Icon name="checkmark-circle" size={24} color="accent" />}
      </Pressable>
      {children}
    </View>
  );
}
