import {useTranslation} from 'react-i18next';

import {useIsPremium} from '@/hooks/usePremium';
import {useBoardStore} from '@/store/boardStore';
import type {Panel} from '@/types/board';
import {hasPicture} from '@/utils/pictures';

/** How a panel is named in titles, and how a screen reader describes it. */
export function usePanelWords(panel: Panel) {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  const total = useBoardStore(state => state.board.panels.length);

  const number = panel.position + 1;
  const role = panel.role === 'middle' ? null : t(`board.${panel.role}`);
  const content =
    panel.label || t(hasPicture(panel) ? 'board.unlabelled' : 'board.empty');
  const parts = [
    role,
    content,
    t('board.stepOf', {number, total}),
    isPremium && panel.checked && t('board.done'),
  ];

  return {
    name: role ?? t('board.step', {number}),
    description: parts.filter(Boolean).join(', '),
  };
}
