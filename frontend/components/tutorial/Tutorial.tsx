import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import PillButton from '@/components/common/PillButton';
import Spotlight from '@/components/tutorial/Spotlight';
import {tutorialTargets} from '@/components/tutorial/targets';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useBackButton} from '@/hooks/useBackButton';
import {useAppSettingsStore} from '@/store/appSettingsStore';

const PAGES = [
  {topic: 'addStep', icon: 'add-circle-outline', target: 'addStep'},
  {topic: 'picture', icon: 'image-outline', target: 'picture'},
  {topic: 'zoom', icon: 'resize-outline', target: 'picture'},
  {topic: 'swap', icon: 'shuffle-outline', target: 'handle'},
  {topic: 'log', icon: 'checkmark-circle-outline', target: 'log'},
  {topic: 'layout', icon: 'swap-horizontal-outline', target: 'layout'},
] as const;

export default function Tutorial() {
  const {t} = useTranslation();
  const changeSettings = useAppSettingsStore(state => state.change);
  const [index, setIndex] = useState(0);

  const {topic, icon, target} = PAGES[index];
  const isLast = index === PAGES.length - 1;
  const finish = () => changeSettings({tutorialDone: true});
  const goBack = () => setIndex(index - 1);
  useBackButton(index > 0 ? goBack : finish);
  useAnnouncement(t(`tutorial.${topic}Text`));

  return (
    <Spotlight target={tutorialTargets[target]}>
      <View accessible className="gap-2">
        <View className="flex-row items-center gap-3">
          <View className="h-11 w-11 items-center justify-center rounded-full bg-tint">
            <Icon name={icon} size={24} color="accent" />
          </View>
          <View className="flex-1">
            <Text className="text-caption font-bold text-soft">
              {t('common.countOf', {done: index + 1, total: PAGES.length})}
            </Text>
            <Text className="text-heading font-extrabold text-ink">
              {t(`tutorial.${topic}Title`)}
            </Text>
          </View>
        </View>
        <Text className="text-body text-ink">{t(`tutorial.${topic}Text`)}</Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-end pt-3">
        <View className="-ml-3 grow">
          {index > 0 && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              onPress={goBack}
            />
          )}
        </View>
        {!isLast && (
          <PillButton
            look="quiet"
            label={t('tutorial.skip')}
            onPress={finish}
          />
        )}
        <PillButton
          label={t(isLast ? 'tutorial.start' : 'tutorial.next')}
          onPress={isLast ? finish : () => setIndex(index + 1)}
        />
      </View>
    </Spotlight>
  );
}
