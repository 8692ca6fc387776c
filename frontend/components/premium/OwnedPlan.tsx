import {useTranslation} from 'react-i18next';
import {Linking, Platform, View} from 'react-native';

import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import {usePurchaseStore} from '@/store/purchaseStore';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export default function OwnedPlan() {
  const {t} = useTranslation();
  const productId = usePurchaseStore(state => state.entitlement?.productId);

  return (
    <View className="gap-3 pt-4">
      {productId && (
        <Notice
          icon="star"
          message={t('premium.yourPlan', {
            plan: t(`premium.plans.${productId}`),
          })}
        />
      )}
      {productId !== 'lifetime' && (
        <PillButton
          look="outline"
          label={t('premium.manage')}
          onPress={() => Linking.openURL(SUBSCRIPTIONS_URL)}
        />
      )}
    </View>
  );
}
