import {useState} from 'react';
import {Pressable, ScrollView, Text} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';

import {PALETTES} from '@/constants/palette';
import {fakeBilling} from '@/dev/fakeBilling';
import {loadSampleFamily} from '@/dev/loadSampleFamily';
import {PURCHASE_RESULTS, useSwitches} from '@/dev/switches';
import {usePurchaseStore} from '@/store/purchaseStore';

type ControlProps = {label: string; onPress: () => void};

function Control({label, onPress}: ControlProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="px-3 py-1.5 active:opacity-60"
    >
      <Text
        className="text-caption font-semibold"
        style={{color: PALETTES.dark.accent}}
      >
        {label}
      </Text>
    </Pressable>
  );
}

async function setPremium(isOwned: boolean) {
  useSwitches.setState({
    ownedProduct: isOwned ? 'yearly' : null,
    isStoreOffline: false,
  });
  await usePurchaseStore.getState().refresh(fakeBilling);
}

/** A strip under the app, so that it covers none of the app's controls. */
export default function ControlPanel() {
  const {ownedProduct, nextPurchase, isStoreOffline, adFails} = useSwitches();
  const [isOpen, setIsOpen] = useState(false);

  const followingResult =
    PURCHASE_RESULTS[
      (PURCHASE_RESULTS.indexOf(nextPurchase) + 1) % PURCHASE_RESULTS.length
    ];

  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={{flex: 0, flexBasis: 'auto', backgroundColor: PALETTES.dark.scrim}}
    >
      <SafeAreaView edges={['bottom', 'left', 'right']}>
        <ScrollView contentContainerClassName="flex-row flex-wrap justify-center">
          <Control
            label={isOpen ? 'Hide dev controls' : 'Dev controls'}
            onPress={() => setIsOpen(!isOpen)}
          />
          {isOpen && (
            <>
              <Control
                label={ownedProduct ? 'Let Premium lapse' : 'Turn Premium on'}
                onPress={() => setPremium(!ownedProduct)}
              />
              <Control
                label="Load sample family"
                onPress={() => setPremium(true).then(loadSampleFamily)}
              />
              <Control
                label={`Purchase ${nextPurchase}`}
                onPress={() =>
                  useSwitches.setState({nextPurchase: followingResult})
                }
              />
              <Control
                label={`Store is ${isStoreOffline ? 'offline' : 'online'}`}
                onPress={() =>
                  useSwitches.setState({isStoreOffline: !isStoreOffline})
                }
              />
              <Control
                label={`Ad ${adFails ? 'fails' : 'loads'}`}
                onPress={() => useSwitches.setState({adFails: !adFails})}
              />
            </>
          )}
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}
