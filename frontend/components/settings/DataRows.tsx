import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import Footnote from '@/components/common/Footnote';
import ListRow from '@/components/common/ListRow';
import SectionTitle from '@/components/common/SectionTitle';
import {useIsPremium} from '@/hooks/usePremium';
import {usePurchaseStore} from '@/store/purchaseStore';

export default function DataRows() {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  const productId = usePurchaseStore(state => state.entitlement?.productId);

  return (
    <>
      <SectionTitle title={t('settings.yourData')} />
      <ListRow
        icon="archive-outline"
        label={t('settings.backup')}
        onPress={() => router.navigate('/backup')}
      />
      <ListRow
        icon="star-outline"
        label={t('premium.name')}
        value={
          isPremium
            ? t(`premium.plans.${productId ?? 'unknown'}`)
            : t('premium.seePlans')
        }
        onPress={() => router.navigate('/paywall')}
      />
      <ListRow
        icon="information-circle-outline"
        label={t('legal.privacyTitle')}
        onPress={() => router.navigate('/privacy')}
      />
      <Footnote text={t('settings.staysOnPhone')} />
    </>
  );
}
