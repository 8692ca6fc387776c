import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import Benefits from '@/components/premium/Benefits';
import OwnedPlan from '@/components/premium/OwnedPlan';
import Plans from '@/components/premium/Plans';
import {usePurchase, useReturnToWantedFeature} from '@/hooks/usePaywall';
import {useIsPremium} from '@/hooks/usePremium';

export default function PaywallScreen() {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  const {pending, purchase, restore} = usePurchase();
  useReturnToWantedFeature();

  return (
    <Screen title={t('premium.title')} exit="close">
      <ScrollBody>
        <Text className="pb-3 text-body text-soft">
          {t(isPremium ? 'premium.thanks' : 'premium.pitch')}
        </Text>
        <Benefits />
        {isPremium ? (
          <OwnedPlan />
        ) : (
          <Plans pending={pending} onPurchase={purchase} />
        )}
        <View className="flex-row flex-wrap justify-center pt-2">
          <View className="w-full">
            <PillButton
              look="quiet"
              label={t('premium.restore')}
              isWorking={pending === 'restore'}
              disabled={pending === 'purchase'}
              onPress={restore}
            />
          </View>
          <PillButton
            look="quiet"
            label={t('legal.termsLink')}
            onPress={() => router.navigate('/terms')}
          />
          <PillButton
            look="quiet"
            label={t('legal.privacyLink')}
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
