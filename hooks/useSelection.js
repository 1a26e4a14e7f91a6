import { useState } from 'react';

/** Which row of a list a sheet is open for. `selected` outlasts `close`, so the sheet keeps its content as it goes. */
export function useSelection() {
  const [{ selected, isOpen }, setState] = useState({ selected: null, isOpen: false });
  return {
    selected,
    isOpen,
    open: (row) => setState({ selected: row, isOpen: true }),
    close: () => setState((state) => ({ ...state, isOpen: false })),
  };
}
