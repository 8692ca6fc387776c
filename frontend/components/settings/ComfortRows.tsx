import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import ListRow from '@/components/common/ListRow';
import SectionTitle from '@/components/common/SectionTitle';
import SwitchRow from '@/components/common/SwitchRow';
import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useIsPremium, usePremiumGate} from '@/hooks/usePremium';
import {useComfortStore} from '@/store/comfortStore';

// These two act only while the board is locked, which is a premium feature.
const LOCK_SETTINGS = [
  ['nowAndNext', 'eye-outline'],
  ['timersInTurn', 'timer-outline'],
] as const;

export default function ComfortRows() {
  const {t} = useTranslation();
  const {name} = useActiveProfile();
  const isPremium = useIsPremium();
  const withPremium = usePremiumGate();
  const comfort = useComfortStore(state => state.comfort);
  const change = useComfortStore(state => state.change);

  return (
    <>
      <SectionTitle title={t('comfort.forChild', {name})} />
      <SwitchRow
        icon="volume-medium-outline"
        label={t('comfort.speakLabels.label')}
        hint={t(`comfort.speakLabels.${comfort.speakLabels ? 'on' : 'off'}`)}
        isOn={comfort.speakLabels}
        onChange={speakLabels => change({speakLabels})}
      />
      <ListRow
        icon="sparkles-outline"
        label={t('comfort.celebration')}
        value={t(`comfort.celebrations.${comfort.celebration}.label`)}
        onPress={() => router.navigate('/celebration')}
      />
      {LOCK_SETTINGS.map(([setting, icon]) => {
        const isOn = isPremium && comfort[setting];
        return (
          <SwitchRow
            key={setting}
            icon={icon}
            label={t(`comfort.${setting}.label`)}
            hint={t(`comfort.${setting}.${isOn ? 'on' : 'off'}`)}
            isOn={isOn}
            needsPremium
            onChange={wanted => withPremium(() => change({[setting]: wanted}))}
          />
        );
      })}
    </>
  );
}
