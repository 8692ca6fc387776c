import {useTranslation} from 'react-i18next';

import TextPage from '@/components/settings/TextPage';

export default function PrivacyScreen() {
  const {t} = useTranslation();

  return (
    <TextPage
      title={t('legal.privacyTitle')}
      sections={t('legal.privacy', {returnObjects: true})}
    />
  );
}
