import {useTranslation} from 'react-i18next';

import TextPage from '@/components/settings/TextPage';

export default function TermsScreen() {
  const {t} = useTranslation();

  return (
    <TextPage
      title={t('legal.termsTitle')}
      sections={t('legal.terms', {returnObjects: true})}
    />
  );
}
