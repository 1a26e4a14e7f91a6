import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only once it has moved.
const MOMENT = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${MOMENT}Show`, () => setIsOpen(true)),
      Keyboard.addListener(`keyboard${MOMENT}Hide`, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
