import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import Chip from '@/components/common/Chip';
import {HELP_LEVELS, type HelpLevel} from '@/types/history';

type Props = {
  chosen: HelpLevel | null;
  onChoose: (help: HelpLevel | null) => void;
};

export default function HelpChoices({chosen, onChoose}: Props) {
  const {t} = useTranslation();

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {HELP_LEVELS.map(level => (
          <Chip
            key={level}
            label={t(`entry.helpLevels.${level}.label`)}
            isSelected={level === chosen}
            onPress={() => onChoose(level)}
          />
        ))}
        <Chip
          label={t('entry.helpNotRecorded')}
          isSelected={chosen === null}
          onPress={() => onChoose(null)}
        />
      </View>
      <Text className="pb-5 pt-1 text-support text-soft">
        {chosen ? t(`entry.helpLevels.${chosen}.hint`) : t('entry.helpHint')}
      </Text>
    </>
  );
}
