import {Text, View} from 'react-native';

import RowText from '@/components/common/RowText';
import SectionTitle from '@/components/common/SectionTitle';
import ReportBars from '@/components/report/ReportBars';
import {useActiveProfile} from '@/hooks/useActiveProfile';
import {
  countText,
  datesText,
  headlineFigures,
  type Wording,
} from '@/utils/documents/reportWords';
import type {Report} from '@/utils/report';

type Props = {report: Report; wording: Wording};

const PREVIEWED_ROUTINES = 4;
const ROW = 'flex-row items-center gap-3 border-t border-divider py-2';

function Contents({report, wording}: Props) {
  const {t} = wording;
  const {routines, noted} = report;
  const moreRoutines = routines.length - PREVIEWED_ROUTINES;

  return (
    <>
      {headlineFigures(report, t).map(({label, count, detail}) => (
        <View key={label} accessible className={ROW}>
          <RowText label={label} hint={detail} />
          <Text className="text-body font-extrabold text-ink">{count}</Text>
        </View>
      ))}
      <SectionTitle title={t('report.overTime')} />
      <ReportBars report={report} wording={wording} />
      <SectionTitle title={t('report.completedByRoutine')} />
      {routines.slice(0, PREVIEWED_ROUTINES).map(({title, completed}) => (
        <View key={title} accessible className={ROW}>
          <RowText label={title || t('report.untitled')} />
          <Text className="text-body text-soft">{countText(completed, t)}</Text>
        </View>
      ))}
      {moreRoutines > 0 && (
        <Text className="text-support text-soft">
          {t('report.moreRoutines', {count: moreRoutines})}
        </Text>
      )}
      {noted.length > 0 && (
        <Text className="pt-2 text-support text-soft">
          {t('report.noteCount', {count: noted.length})}
        </Text>
      )}
    </>
  );
}

/** Page one in brief, in the language that the report will have. */
export default function ReportPreview({report, wording}: Props) {
  const {name} = useActiveProfile();

  return (
    <View className="rounded-card border border-divider bg-panel p-4">
      <Text className="text-heading font-extrabold text-ink">{name}</Text>
      <Text className="pb-3 text-support text-soft">
        {datesText(report, wording.formats)}
      </Text>
      {report.completed.whole > 0 ? (
        <Contents report={report} wording={wording} />
      ) : (
        <Text className="text-body text-ink">{wording.t('report.empty')}</Text>
      )}
    </View>
  );
}
