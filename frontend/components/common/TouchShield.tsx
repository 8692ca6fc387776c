import {useEffect, useState} from 'react';
import {View} from 'react-native';

const SHIELD_MS = 350;

// Android lets gestures through a view that has no background at all.
const NEARLY_CLEAR = '#00000001';

/** Takes the second half of a double tap on something that has just gone. */
export default function TouchShield() {
  const [isUp, setIsUp] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsUp(false), SHIELD_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    isUp && (
      <View
        className="absolute inset-0"
        style={{backgroundColor: NEARLY_CLEAR}}
      />
    )
  );
}
