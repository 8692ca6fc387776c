import {Text} from 'react-native';

type Props = {title: string};

/** A title that shares its row with buttons. */
export default function BarTitle({title}: Props) {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={1.5}
      className="flex-1 text-heading font-extrabold text-ink"
    >
      {title}
    </Text>
  );
}
