import {View} from 'react-native';

import type {Outcome} from '@/types/history';

type Props = {outcome: Outcome};

// Filled against hollow, so that color is not the only difference.
const LOOKS = {
  completed: 'bg-completed',
  needsMoreTime: 'border-2 border-more-time',
};

export default function OutcomeDot({outcome}: Props) {
  return <View className={`h-[9px] w-[9px] rounded-full ${LOOKS[outcome]}`} />;
}
