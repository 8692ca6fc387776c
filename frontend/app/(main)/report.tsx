import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import Footnote from '@/components/common/Footnote';
import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import SectionTitle from '@/components/common/SectionTitle';
import EntriesPending from '@/components/history/EntriesPending';
import ReportPreview from '@/components/report/ReportPreview';
import {useDocuments} from '@/hooks/useDocuments';
import {useLanguage} from '@/hooks/useLanguage';
import {useRecentEntries} from '@/hooks/useLogEntries';
import {useIsPremium, usePremiumGate} from '@/hooks/usePremium';
import {useReportWording} from '@/hooks/useReportWording';
import {useToday} from '@/hooks/useToday';
import {LANGUAGES} from '@/types/language';
import {
  buildReport,
  FREE_REPORT_PERIOD,
  REPORT_PERIODS,
  type ReportPeriod,
} from '@/utils/report';

export default function ReportScreen() {
  const {t} = useTranslation();
  const {shareReport} = useDocuments();
  const isPremium = useIsPremium();
  const withPremium = usePremiumGate();
  const today = useToday();
  const [language, setLanguage] = useState(useLanguage());
  const [chosenPeriod, setChosenPeriod] =
    useState<ReportPeriod>(FREE_REPORT_PERIOD);

  const period = isPremium ? chosenPeriod : FREE_REPORT_PERIOD;
  const wording = useReportWording(language);
  const {entries, hasFailed, retry} = useRecentEntries(today, period);
  const report = useMemo(
    () => entries && buildReport(entries, today, period),
    [entries, today, period],
  );

  function handlePeriod(days: ReportPeriod) {
    if (days === FREE_REPORT_PERIOD) setChosenPeriod(days);
    else withPremium(() => setChosenPeriod(days));
  }

  return (
    <Screen
      title={t('menu.report')}
      footer={
        <PillButton
          icon="share-outline"
          label={t('report.share')}
          disabled={!report}
          onPress={() => report && shareReport(report, wording)}
        />
      }
    >
      <ScrollBody>
        <SectionTitle title={t('report.period')} />
        <View className="flex-row flex-wrap gap-x-2">
          {REPORT_PERIODS.map(days => (
            <Chip
              key={days}
              label={t('report.days', {days})}
              isSelected={days === period}
              needsPremium={days !== FREE_REPORT_PERIOD}
              onPress={() => handlePeriod(days)}
            />
          ))}
        </View>
        <SectionTitle title={t('report.language')} />
        <View className="flex-row flex-wrap gap-x-2">
          {LANGUAGES.map(choice => (
            <Chip
              key={choice}
              label={t(`settings.languages.${choice}`)}
              isSelected={choice === language}
              onPress={() => setLanguage(choice)}
            />
          ))}
        </View>
        <SectionTitle title={t('report.preview')} />
        {report ? (
          <ReportPreview report={report} wording={wording} />
        ) : (
          <EntriesPending hasFailed={hasFailed} onRetry={retry} />
        )}
        {report?.completed.whole === 0 && (
          <Footnote text={t('history.emptyMessage')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
