import {Text, View} from 'react-native';

import type {Profile} from '@/types/profile';

type Props = {profile: Pick<Profile, 'name' | 'color'>; size: number};

export default function Avatar({profile, size}: Props) {
  const [initial] = profile.name.toUpperCase();

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{width: size, height: size, backgroundColor: profile.color}}
    >
      <Text
        allowFontScaling={false}
        className="font-extrabold text-on-tag"
        style={{fontSize: size * 0.45}}
      >
        {initial}
      </Text>
    </View>
  );
}
