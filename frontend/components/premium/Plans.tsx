import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import Notice from '@/components/common/Notice';
import PillButton from '@/components/common/PillButton';
import RadioRow from '@/components/common/RadioRow';
import Spinner from '@/components/common/Spinner';
import {useProducts} from '@/hooks/usePaywall';
import type {ProductId} from '@/services/billing';
import type {PendingRequest} from '@/store/purchaseStore';

type Props = {
  pending: PendingRequest;
  onPurchase: (productId: ProductId) => void;
};

export default function Plans({pending, onPurchase}: Props) {
  const {t} = useTranslation();
  const {products, reload} = useProducts();
  const [chosenId, setChosenId] = useState<ProductId>('yearly');

  if (products === 'loading') return <Spinner />;

  if (products === 'failed' || products.length === 0) {
    return (
      <View className="pt-4">
        {products === 'failed' ? (
          <Notice
            icon="cloud-offline-outline"
            message={t('premium.plansFailed')}
            action={{label: t('common.retry'), onPress: reload}}
          />
        ) : (
          <Notice
            icon="information-circle-outline"
            message={t('premium.notForSale')}
          />
        )}
      </View>
    );
  }

  const chosen = products.find(({id}) => id === chosenId) ?? products[0];

  return (
    <View className="gap-3 pt-1">
      <View role="radiogroup">
        {products.map(({id, price, period}) => (
          <RadioRow
            key={id}
            label={t(`premium.plans.${id}`)}
            isSelected={id === chosen.id}
            onPress={() => setChosenId(id)}
          >
            <Text className="max-w-[55%] text-right text-body font-bold text-ink">
              {t(`premium.prices.${period ?? 'once'}`, {price})}
            </Text>
          </RadioRow>
        ))}
      </View>
      <PillButton
        label={t(chosen.period ? 'premium.subscribe' : 'premium.buy')}
        isWorking={pending === 'purchase'}
        disabled={pending === 'restore'}
        onPress={() => onPurchase(chosen.id)}
      />
      <Text className="text-center text-caption text-soft">
        {t(`premium.renewal.${chosen.period ?? 'once'}`, {price: chosen.price})}
      </Text>
    </View>
  );
}
