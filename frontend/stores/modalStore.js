import { useEffect } from 'react';
import { create } from 'zustand';

/** Counts the open modals, so that the reader field under them releases the keyboard focus. */
export const useModalStore = create(() => ({ openCount: 0 }));

function changeOpenCount(delta) {
  useModalStore.setState(({ openCount }) => ({ openCount: openCount + delta }));
}

export function useModalRegistration(isOpen) {
  useEffect(() => {
    if (!isOpen) return;
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [isOpen]);
}
