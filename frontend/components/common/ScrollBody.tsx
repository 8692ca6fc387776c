import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

type Props = {children: ReactNode};

export default function ScrollBody({children}: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow px-5 pb-6"
    >
      {children}
    </ScrollView>
  );
}
