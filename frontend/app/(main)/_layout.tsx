import {Stack} from 'expo-router';

import Lifecycle from '@/components/app/Lifecycle';
import Covered from '@/components/common/Covered';
import ProgressCover from '@/components/common/ProgressCover';
import PinRequest from '@/components/profiles/PinRequest';
import {FREE_ROUTES, PREMIUM_ROUTES, PAYWALL_ROUTES} from '@/constants/routes';
import {useIsLocked} from '@/hooks/useIsLocked';
import {usePalette} from '@/hooks/usePalette';
import {useIsPremium} from '@/hooks/usePremium';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useBusyStore} from '@/store/busyStore';
import {usePinRequestStore} from '@/store/pinRequestStore';

export const unstable_settings = {anchor: 'index'};

function screens(names: string[]) {
  return names.map(name => <Stack.Screen key={name} name={name} />);
}

export default function GuardedLayout() {
  const palette = usePalette();
  const isPremium = useIsPremium();
  const isLocked = useIsLocked();
  const isAwaitingPin = useAppSettingsStore(
    state => state.settings.isAwaitingPin,
  );
  const isWorking = useBusyStore(state => state.progress !== null);
  const pinRequest = usePinRequestStore(state => state.request);

  const isAdultIn = !isLocked && !isAwaitingPin;

  return (
    <Covered by={isWorking && <ProgressCover />}>
      <Covered
        by={
          pinRequest && (
            <PinRequest
              key={pinRequest.profile.id}
              profile={pinRequest.profile}
              onAnswer={pinRequest.answer}
            />
          )
        }
      >
        <Stack
          screenOptions={{
            headerShown: false,
            // From iOS 26 a swipe anywhere goes back, which would take our own.
            fullScreenGestureEnabled: false,
            contentStyle: {backgroundColor: palette.page},
          }}
        >
          <Stack.Screen name="index" />
          <Stack.Protected guard={!isLocked}>
            {screens(PAYWALL_ROUTES)}
          </Stack.Protected>
          <Stack.Protected guard={isAdultIn}>
            {screens(FREE_ROUTES)}
          </Stack.Protected>
          <Stack.Protected guard={isAdultIn && isPremium}>
            {screens(PREMIUM_ROUTES)}
          </Stack.Protected>
        </Stack>
      </Covered>
      <Lifecycle />
    </Covered>
  );
}
