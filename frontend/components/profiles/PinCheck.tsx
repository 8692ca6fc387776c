import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Covered from '@/components/common/Covered';
import PillButton from '@/components/common/PillButton';
import ForgotPin from '@/components/profiles/ForgotPin';
import PinPad from '@/components/profiles/PinPad';
import PinPage from '@/components/profiles/PinPage';
import {MAX_WRONG_PINS} from '@/constants/limits';
import {useClock} from '@/hooks/useClock';
import {usePinCheck} from '@/hooks/usePinCheck';
import type {Profile} from '@/types/profile';
import {blockedSeconds} from '@/utils/pinLockout';

type Props = {
  profile: Profile;
  onPass: () => void;
  onCancel?: () => void;
  /** Other ways on, shown under the pad. */
  children?: ReactNode;
};

export default function PinCheck({profile, onPass, onCancel, children}: Props) {
  const {t} = useTranslation();
  const {status, attempts, submit, retry} = usePinCheck(profile, onPass);
  const seconds = useClock(now => blockedSeconds(attempts, now));
  const [hasForgotten, setHasForgotten] = useState(false);

  const isUnreadable = status === 'unreadable';

  function describeProblem() {
    if (isUnreadable) return t('pin.unreadable');
    if (seconds > 0) return t('pin.blocked', {seconds});
    if (attempts.wrongCount === 0) return undefined;
    return t('pin.wrong', {count: MAX_WRONG_PINS - attempts.wrongCount});
  }
  const problem = describeProblem();

  return (
    <View className="absolute inset-0">
      <Covered
        by={
          hasForgotten && (
            <ForgotPin
              profile={profile}
              onDeleted={onCancel}
              onCancel={() => setHasForgotten(false)}
            />
          )
        }
      >
        <PinPage
          profile={profile}
          title={t('pin.enterTitle', {name: profile.name})}
          message={problem ?? t('pin.enterMessage')}
          spokenMessage={seconds > 0 ? t('pin.blockedSpoken') : undefined}
          isProblem={problem !== undefined}
          onCancel={onCancel}
        >
          {isUnreadable ? (
            <PillButton label={t('common.retry')} onPress={retry} />
          ) : (
            <PinPad
              disabled={status === 'checking' || seconds > 0}
              onEnter={submit}
            />
          )}
          {(attempts.blockedUntil !== null || isUnreadable) && (
            <PillButton
              look="quiet"
              label={t('pin.forgot')}
              onPress={() => setHasForgotten(true)}
            />
          )}
          {children}
        </PinPage>
      </Covered>
    </View>
  );
}
