import {useTranslation} from 'react-i18next';

import {SYMBOL_IMAGES} from '@/constants/symbols/images';
import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useLanguage} from '@/hooks/useLanguage';
import {useLongJob} from '@/hooks/useLongJob';
import {useServices} from '@/hooks/useServices';
import {inlinePhoto, inlineSymbol} from '@/services/inlineImages';
import {useBoardStore} from '@/store/boardStore';
import {useBusyStore} from '@/store/busyStore';
import {usePhotoStore} from '@/store/photoStore';
import type {Panel} from '@/types/board';
import type {LogEntry} from '@/types/history';
import {boardPages, type PrintedPanel} from '@/utils/documents/boardPages';
import {historyCsv} from '@/utils/documents/historyCsv';
import {reportPages} from '@/utils/documents/reportPages';
import type {Wording} from '@/utils/documents/reportWords';
import {datedFileName} from '@/utils/fileName';
import type {Report} from '@/utils/report';

/** Hands the active child's CSV, report or printout to the share sheet. */
export function useDocuments() {
  const {t} = useTranslation();
  const {exports, photoFiles} = useServices();
  const {name} = useActiveProfile();
  const language = useLanguage();
  const runJob = useLongJob();

  const fileName = (kind: string) => datedFileName(kind, name, new Date());

  async function prepare(job: () => Promise<void>) {
    // Android refuses a second share while one is open.
    if (useBusyStore.getState().progress) return;
    await runJob(t('documents.preparing'), job);
  }

  async function imageOf({photoId, symbolId, zoom}: Panel) {
    const {profileId, photosById} = usePhotoStore.getState();
    const photo = photoId && photosById.get(photoId);
    if (photo) return inlinePhoto(photoFiles, profileId, photo, zoom);
    const symbolImage = symbolId && SYMBOL_IMAGES[symbolId];
    return symbolImage ? inlineSymbol(photoFiles, symbolImage) : null;
  }

  function shareCsv(entries: LogEntry[]) {
    return prepare(() =>
      exports.shareFile(
        `${fileName('routine-history')}.csv`,
        'text/csv',
        async append =>
          append(new TextEncoder().encode(historyCsv(entries, name))),
      ),
    );
  }

  function shareReport(report: Report, wording: Wording) {
    return prepare(() =>
      exports.sharePdf(
        `${fileName(wording.t('report.fileName'))}.pdf`,
        reportPages(report, name, wording),
      ),
    );
  }

  function sharePrintout() {
    return prepare(async () => {
      const {board} = useBoardStore.getState();
      const panels: PrintedPanel[] = [];
      // One at a time, so that only one photo is decoded in memory.
      for (const panel of board.panels) {
        panels.push({...panel, image: await imageOf(panel)});
      }
      await exports.sharePdf(
        `${fileName(t('printout.fileName'))}.pdf`,
        boardPages({layout: board.layout, panels}, language, t),
      );
    });
  }

  return {shareCsv, shareReport, sharePrintout};
}
