import { create } from 'zustand';

/** The signed-in staff member's unsaved input, by draft name. */
export const useDraftStore = create(() => ({ drafts: {} }));
