import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import Icon from '@/components/common/Icon';
import {AVATAR_COLORS} from '@/constants/palette';

type Props = {chosen: string; onChoose: (color: string) => void};

const NAMES = Object.keys(AVATAR_COLORS) as (keyof typeof AVATAR_COLORS)[];

export default function ColorChoices({chosen, onChoose}: Props) {
  const {t} = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {NAMES.map(name => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`profiles.colors.${name}`)}
          aria-checked={AVATAR_COLORS[name] === chosen}
          onPress={() => onChoose(AVATAR_COLORS[name])}
          className="h-12 w-12 active:opacity-60"
        >
          <View
            className="flex-1 items-center justify-center rounded-full"
            style={{backgroundColor: AVATAR_COLORS[name]}}
          >
            {AVATAR_COLORS[name] === chosen && (
              <Icon name="checkmark" size={26} color="on-tag" />
            )}
          </View>
        </Pressable>
      ))}
    </View>
  );
}
