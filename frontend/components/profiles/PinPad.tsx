import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import {PIN_LENGTH} from '@/constants/limits';
import {selectionHaptic} from '@/services/haptics';

type Props = {disabled?: boolean; onEnter: (pin: string) => void};

const DIGITS = [...'1234567890'];

export default function PinPad({disabled, onEnter}: Props) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');

  function handleDigit(digit: string) {
    selectionHaptic();
    const pin = typed + digit;
    const isComplete = pin.length === PIN_LENGTH;
    setTyped(isComplete ? '' : pin);
    if (isComplete) onEnter(pin);
  }

  return (
    <View className="items-center gap-5">
      <View
        accessible
        aria-label={t('pin.typed', {typed: typed.length, total: PIN_LENGTH})}
        className="flex-row gap-4"
      >
        {Array.from({length: PIN_LENGTH}, (_, place) => (
          <View
            key={place}
            className={`h-4 w-4 rounded-full border-2 border-ink ${place < typed.length ? 'bg-ink' : 'bg-page'}`}
          />
        ))}
      </View>
      <View className="w-[228px] flex-row flex-wrap justify-end gap-3">
        {DIGITS.map(digit => (
          <Pressable
            key={digit}
            role="button"
            disabled={disabled}
            onPress={() => handleDigit(digit)}
            className={`h-[68px] w-[68px] items-center justify-center rounded-full border border-divider bg-panel active:bg-tint ${disabled ? 'opacity-40' : ''}`}
          >
            <Text
              maxFontSizeMultiplier={1.5}
              className="text-large font-semibold text-ink"
            >
              {digit}
            </Text>
          </Pressable>
        ))}
        <View className="h-[68px] w-[68px] items-center justify-center">
          <IconButton
            icon="backspace-outline"
            label={t('pin.deleteDigit')}
            disabled={typed === ''}
            onPress={() => setTyped(typed.slice(0, -1))}
          />
        </View>
      </View>
    </View>
  );
}
