import {useTranslation} from 'react-i18next';

import TextPrompt from '@/components/common/TextPrompt';
import {labelPanel} from '@/hooks/actions/pictures';
import {usePanelWords} from '@/hooks/usePanelWords';
import type {Panel} from '@/types/board';
import {MAX_LABEL_LENGTH} from '@/types/bounds';

type Props = {panel: Panel; onClose: () => void};

export default function LabelEditor({panel, onClose}: Props) {
  const {t} = useTranslation();
  const {name} = usePanelWords(panel);

  function handleSave(label: string) {
    if (label !== panel.label) labelPanel(panel.id, label);
    onClose();
  }

  return (
    <TextPrompt
      title={t('board.labelTitle', {name})}
      label={t('board.label')}
      placeholder={t('board.labelExample')}
      initialText={panel.label}
      maxLength={MAX_LABEL_LENGTH}
      onSubmit={handleSave}
      onCancel={onClose}
    />
  );
}
