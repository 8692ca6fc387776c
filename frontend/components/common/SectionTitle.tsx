import {Text} from 'react-native';

type Props = {title: string};

export default function SectionTitle({title}: Props) {
  return (
    <Text
      role="heading"
      className="pb-2 pt-5 text-caption font-bold uppercase tracking-wider text-soft"
    >
      {title}
    </Text>
  );
}
