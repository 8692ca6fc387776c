import {Text} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

type Props = {className: string; children: string};

export default function AnnouncedText({className, children}: Props) {
  useAnnouncement(children);

  return (
    <Text role="alert" className={className}>
      {children}
    </Text>
  );
}
