import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Covered from '@/components/common/Covered';
import PillButton from '@/components/common/PillButton';
import Sheet from '@/components/common/Sheet';
import PinCheck from '@/components/profiles/PinCheck';
import ProfileRow from '@/components/profiles/ProfileRow';
import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useIsPremium, usePremiumGate} from '@/hooks/usePremium';
import {useProfileSwitch} from '@/hooks/useProfileSwitch';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useProfileStore} from '@/store/profileStore';

/** Stands in the Board's place after a fall back to a child with a PIN. */
export default function ProfileGate() {
  const {t} = useTranslation();
  const profile = useActiveProfile();
  const isPremium = useIsPremium();
  const withPremium = usePremiumGate();
  const switchTo = useProfileSwitch();
  const profiles = useProfileStore(state => state.profiles);
  const changeSettings = useAppSettingsStore(state => state.change);
  const [isChoosing, setIsChoosing] = useState(false);

  const others = profiles.filter(({id}) => id !== profile.id);

  const chooser = (
    <Sheet title={t('pin.chooseAnother')} onClose={() => setIsChoosing(false)}>
      {others.map(other => (
        <ProfileRow
          key={other.id}
          profile={other}
          onPress={() => switchTo(other)}
        />
      ))}
    </Sheet>
  );

  return (
    <Covered by={isChoosing && chooser}>
      <PinCheck
        profile={profile}
        onPass={() => changeSettings({isAwaitingPin: false})}
      >
        {others.length > 0 && (
          <PillButton
            look="quiet"
            label={t(isPremium ? 'pin.chooseAnother' : 'pin.seePremium')}
            onPress={() => withPremium(() => setIsChoosing(true))}
          />
        )}
      </PinCheck>
    </Covered>
  );
}
