import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useIsDesk } from './useLayout';

// Control (Command on a Mac) with Enter works anywhere. A single key works only outside a text field.
function nameOf({ key, ctrlKey, metaKey, altKey, repeat, target }) {
  if (repeat || altKey) return null;
  if (ctrlKey || metaKey) return key === 'Enter' ? 'submit' : null;
  if (target.matches('input, textarea')) return key === 'Escape' ? 'leaveField' : null;
  return key.toLowerCase();
}

/**
 * Keyboard shortcuts at a desk, for the screen in front. `actions` is keyed by a lower-case character or `submit`.
 * While a sheet is open, only those marked `inSheet` work.
 */
export function useKeys(actions, { inSheet = false } = {}) {
  const isDesk = useIsDesk();
  const latest = useRef(actions);
  useEffect(() => {
    latest.current = actions;
  });

  useFocusEffect(
    useCallback(() => {
      if (!isDesk) return undefined;
      function press(event) {
        if (Boolean(document.querySelector('[aria-modal]')) !== inSheet) return;
        const name = nameOf(event);
        if (name === 'leaveField' && !inSheet) event.target.blur();
        if (!latest.current[name]) return;
        event.preventDefault();
        event.stopPropagation();
        latest.current[name]();
      }
      // Text fields stop their key events from bubbling, so they are caught on the way down.
      document.addEventListener('keydown', press, true);
      return () => document.removeEventListener('keydown', press, true);
    }, [isDesk, inSheet]),
  );
}
