import {Pressable} from 'react-native';

type Props = {onPress?: () => void};

/** Dims the screen and takes its touches. */
export default function Scrim({onPress}: Props) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      focusable={false}
      onPress={onPress}
      className="absolute inset-0 bg-scrim opacity-50"
    />
  );
}
