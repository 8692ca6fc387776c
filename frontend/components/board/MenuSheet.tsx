import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import type {IconName} from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import Sheet from '@/components/common/Sheet';
import {PREMIUM_ROUTES} from '@/constants/routes';
import {useDocuments} from '@/hooks/useDocuments';
import {usePremiumGate} from '@/hooks/usePremium';

type Props = {onClose: () => void};

export default function MenuSheet({onClose}: Props) {
  const {t} = useTranslation();
  const withPremium = usePremiumGate();
  const {sharePrintout} = useDocuments();

  function handlePrint() {
    onClose();
    void sharePrintout();
  }

  function link(route: string, icon: IconName, label: string) {
    const needsPremium = PREMIUM_ROUTES.includes(route);
    const open = () => router.navigate(`/${route}`);

    function handlePress() {
      onClose();
      if (needsPremium) withPremium(open);
      else open();
    }

    return (
      <ListRow
        icon={icon}
        label={label}
        needsPremium={needsPremium}
        onPress={handlePress}
      />
    );
  }

  return (
    <Sheet title={t('menu.title')} onClose={onClose}>
      {link('quick-boards', 'bookmark-outline', t('menu.quickBoards'))}
      {link('schedules', 'alarm-outline', t('menu.schedules'))}
      {link('history', 'calendar-outline', t('menu.history'))}
      {link('report', 'document-text-outline', t('menu.report'))}
      <ListRow
        kind="action"
        icon="print-outline"
        label={t('menu.print')}
        onPress={handlePrint}
      />
      {link('saved-photos', 'images-outline', t('menu.savedPhotos'))}
      {link('profiles', 'people-outline', t('menu.profiles'))}
      {link('settings', 'settings-outline', t('menu.settings'))}
    </Sheet>
  );
}
