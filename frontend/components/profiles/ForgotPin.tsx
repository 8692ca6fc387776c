import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import TextPrompt from '@/components/common/TextPrompt';
import DeleteProfilePrompt from '@/components/profiles/DeleteProfilePrompt';
import type {Profile} from '@/types/profile';

type Props = {profile: Profile; onDeleted?: () => void; onCancel: () => void};

const LARGER_FACTORS = [
  ['thirteen', 13],
  ['fourteen', 14],
  ['sixteen', 16],
  ['seventeen', 17],
  ['eighteen', 18],
] as const;
const SMALLER_FACTORS = [
  ['four', 4],
  ['six', 6],
  ['seven', 7],
] as const;

function anyOf<T>(choices: readonly T[]): T {
  return choices[Math.floor(Math.random() * choices.length)];
}

/** Only deleting the profile clears its PIN, and only an adult may do that. */
export default function ForgotPin({profile, onDeleted, onCancel}: Props) {
  const {t} = useTranslation();
  const [[largerWord, larger]] = useState(() => anyOf(LARGER_FACTORS));
  const [[smallerWord, smaller]] = useState(() => anyOf(SMALLER_FACTORS));
  const [isAdult, setIsAdult] = useState(false);

  if (isAdult) {
    return (
      <DeleteProfilePrompt
        profile={profile}
        onDeleted={onDeleted}
        onCancel={onCancel}
      />
    );
  }

  return (
    <TextPrompt
      title={t('pin.adultTitle')}
      message={t('pin.adultMessage')}
      label={t('pin.adultQuestion', {
        larger: t(`pin.numbers.${largerWord}`),
        smaller: t(`pin.numbers.${smallerWord}`),
      })}
      inputMode="numeric"
      submitLabel={t('common.continue')}
      validate={answer =>
        Number(answer) === larger * smaller ? undefined : t('pin.adultWrong')
      }
      onSubmit={() => setIsAdult(true)}
      onCancel={onCancel}
    />
  );
}
