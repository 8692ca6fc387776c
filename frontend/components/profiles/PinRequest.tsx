import {useEffect, useState} from 'react';
import {View} from 'react-native';

import PinCheck from '@/components/profiles/PinCheck';
import {PIN_PAD_IDLE_MS} from '@/constants/limits';
import {useBackButton} from '@/hooks/useBackButton';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import type {Profile} from '@/types/profile';

type Props = {profile: Profile; onAnswer: (isRight: boolean) => void};

export default function PinRequest({profile, onAnswer}: Props) {
  const [touches, setTouches] = useState(0);
  const cancel = () => onAnswer(false);
  useBackButton(cancel);
  useBusyWhileOpen();

  // A pad that nobody uses would hide a child's board for good.
  useEffect(() => {
    const timeout = setTimeout(() => onAnswer(false), PIN_PAD_IDLE_MS);
    return () => clearTimeout(timeout);
  }, [touches, onAnswer]);

  return (
    <View
      className="absolute inset-0"
      onTouchEnd={() => setTouches(touches + 1)}
    >
      <PinCheck
        profile={profile}
        onPass={() => onAnswer(true)}
        onCancel={cancel}
      />
    </View>
  );
}
