import '@/global.css';

import {type ErrorBoundaryProps, Slot} from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import AppFrame from '@/components/app/AppFrame';
import FailureScreen from '@/components/app/FailureScreen';
import {useLaunch} from '@/hooks/useLaunch';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const {launch, retry} = useLaunch();

  if (launch.status === 'loading') return null;

  return (
    <AppFrame>
      {launch.status === 'failed' ? (
        <FailureScreen kind="launch" error={launch.error} onRetry={retry} />
      ) : (
        <Slot />
      )}
    </AppFrame>
  );
}

export function ErrorBoundary({error, retry}: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <FailureScreen kind="crash" error={error} onRetry={retry} />
    </AppFrame>
  );
}
