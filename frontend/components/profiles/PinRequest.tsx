import PinCheck from '@/components/profiles/PinCheck';
import {useBackButton} from '@/hooks/useBackButton';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import type {Profile} from '@/types/profile';

type Props = {profile: Profile; onAnswer: (isRight: boolean) => void};

export default function PinRequest({profile, onAnswer}: Props) {
  const cancel = () => onAnswer(false);
  useBackButton(cancel);
  useBusyWhileOpen();

  return (
    <PinCheck
      profile={profile}
      onPass={() => onAnswer(true)}
      onCancel={cancel}
    />
  );
}
