import {Image} from 'expo-image';

type Props = {
  uri: string;
  width: number;
  height: number;
  /** Keeps every pixel, to stay sharp when zoomed. */
  isZoomable?: boolean;
};

export default function PhotoImage({uri, width, height, isZoomable}: Props) {
  return (
    <Image
      testID="photo"
      source={{uri}}
      // A cached copy would stay on the phone after its photo is deleted.
      cachePolicy="none"
      allowDownscaling={!isZoomable}
      style={{width, height}}
    />
  );
}
