import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import PillButton from '@/components/common/PillButton';

export default function ToBoardButton() {
  const {t} = useTranslation();

  return (
    <PillButton
      label={t('common.toBoard')}
      onPress={() => router.dismissTo('/')}
    />
  );
}
