import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ChoiceSheet from '@/components/common/ChoiceSheet';
import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import SectionTitle from '@/components/common/SectionTitle';
import ComfortRows from '@/components/settings/ComfortRows';
import DataRows from '@/components/settings/DataRows';
import {useIsPremium, usePremiumGate} from '@/hooks/usePremium';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {LANGUAGE_CHOICES, THEME_CHOICES} from '@/types/settings';

export default function AppSettingsScreen() {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  const withPremium = usePremiumGate();
  const settings = useAppSettingsStore(state => state.settings);
  const change = useAppSettingsStore(state => state.change);
  const [choosing, setChoosing] = useState<'language' | 'theme' | null>(null);

  function handleReplay() {
    change({tutorialDone: false});
    router.dismissTo('/');
  }

  const sheets = {
    language: (
      <ChoiceSheet
        title={t('settings.language')}
        choices={LANGUAGE_CHOICES}
        chosen={settings.language}
        labelOf={choice => t(`settings.languages.${choice}`)}
        onChoose={language => change({language})}
        onClose={() => setChoosing(null)}
      />
    ),
    theme: (
      <ChoiceSheet
        title={t('settings.theme')}
        choices={THEME_CHOICES}
        chosen={settings.theme}
        labelOf={choice => t(`settings.themes.${choice}`)}
        onChoose={theme => change({theme})}
        onClose={() => setChoosing(null)}
      />
    ),
  };

  return (
    <Screen title={t('menu.settings')} overlay={choosing && sheets[choosing]}>
      <ScrollBody>
        <SectionTitle title={t('settings.app')} />
        <ListRow
          icon="language-outline"
          label={t('settings.language')}
          value={t(`settings.languages.${settings.language}`)}
          onPress={() => setChoosing('language')}
        />
        <ListRow
          icon="contrast-outline"
          label={t('settings.theme')}
          value={t(`settings.themes.${isPremium ? settings.theme : 'system'}`)}
          needsPremium
          onPress={() => withPremium(() => setChoosing('theme'))}
        />
        <ListRow
          icon="school-outline"
          label={t('settings.replayTutorial')}
          onPress={handleReplay}
        />
        <ComfortRows />
        <DataRows />
      </ScrollBody>
    </Screen>
  );
}
