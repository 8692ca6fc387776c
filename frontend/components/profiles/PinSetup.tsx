import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import PinPad from '@/components/profiles/PinPad';
import PinPage from '@/components/profiles/PinPage';
import {useBackButton} from '@/hooks/useBackButton';
import type {Profile} from '@/types/profile';

type Props = {
  profile: Profile;
  onChoose: (pin: string) => void;
  onClose: () => void;
};

export default function PinSetup({profile, onChoose, onClose}: Props) {
  const {t} = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [didDiffer, setDidDiffer] = useState(false);
  useBackButton(onClose);

  function handleEnter(pin: string) {
    if (pin === firstPin) {
      onChoose(pin);
      onClose();
      return;
    }
    setDidDiffer(firstPin !== null);
    setFirstPin(firstPin === null ? pin : null);
  }

  return (
    <PinPage
      profile={profile}
      title={t(firstPin === null ? 'pin.chooseTitle' : 'pin.repeatTitle')}
      message={t(didDiffer ? 'pin.differed' : 'pin.warning')}
      isProblem={didDiffer}
      onCancel={onClose}
    >
      <PinPad onEnter={handleEnter} />
    </PinPage>
  );
}
