import {ExpoRoot} from 'expo-router';
import {useEffect, useState} from 'react';
import {Platform, View} from 'react-native';

import {loadBrowserPhotos} from '@/dev/browser/photoFiles';
import {makePointerActAsOnPhone} from '@/dev/browser/pointer';
import ControlPanel from '@/dev/ControlPanel';
import {devServices} from '@/dev/devServices';
import {useSwitches} from '@/dev/switches';
import {ServicesContext} from '@/hooks/useServices';

const routes = require.context('../app', true, /\.tsx?$/);

async function prepareStandIns() {
  await useSwitches.persist.rehydrate();
  if (Platform.OS !== 'web') return;
  makePointerActAsOnPhone();
  await loadBrowserPhotos();
}

/** The app's own routes, with stand-ins handed in and their controls below. */
export default function DevApp() {
  const [isReady, setIsReady] = useState(false);
  const showsControls = useSwitches(state => state.showsControls);

  useEffect(() => {
    void prepareStandIns().then(() => setIsReady(true));
  }, []);

  if (!isReady) return null;

  return (
    <ServicesContext value={devServices}>
      <View style={{flex: 1}}>
        <ExpoRoot context={routes} />
        {showsControls && <ControlPanel />}
      </View>
    </ServicesContext>
  );
}
