import { create } from 'zustand';

/**
 * @typedef {object} QueueItem
 * @property {string} id
 * @property {'createVisit' | 'exitVisit' | 'createParcel' | 'attachPhoto'} type
 * @property {string} complexId
 * @property {number} sequence Replay order.
 * @property {'visits' | 'parcels'} resource
 * @property {object} record The record as lists show it until the server confirms it.
 * @property {string} path
 * @property {object} body
 * @property {Record<string, string>} photos File names by photo type.
 * @property {{ recordedAt: string, sessionId: string }} replayMetadata
 * @property {string} authorName
 * @property {number} serverErrorCount Responses with status 500 so far.
 * @property {{ code: string, message: string } | null} rejection
 */

/** `firstAttemptIds` names the items that a form is still waiting for. Replay and every screen skip those. */
export const useQueueStore = create(() => ({
  /** @type {QueueItem[]} */
  items: [],
  firstAttemptIds: [],
  hasLoadFailed: false,
}));

export function selectQueuedItems({ items, firstAttemptIds }) {
  return items.filter((item) => !firstAttemptIds.includes(item.id));
}
