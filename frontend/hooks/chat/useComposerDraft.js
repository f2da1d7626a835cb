import { deleteDraft, getDraft, saveDraft } from '@/services/sync/drafts';
import { deletePhoto } from '@/services/sync/photos';
import { useDraftStore } from '@/stores/draftStore';

const EMPTY_DRAFT = { text: '', photoFileName: null };

/** The message being written in a thread. Every change is stored on the device. */
export function useComposerDraft(threadId) {
  const draftName = `chat:${threadId}`;
  const draft = useDraftStore((state) => state.drafts[draftName] ?? EMPTY_DRAFT);

  // Reads the store, because a photo arrives after its compression, when `draft` can be stale.
  function updateDraft(changes) {
    saveDraft(draftName, { ...EMPTY_DRAFT, ...getDraft(draftName), ...changes });
  }

  function setText(text) {
    updateDraft({ text });
  }

  function setPhoto(photoFileName) {
    const previousFileName = getDraft(draftName)?.photoFileName;
    updateDraft({ photoFileName });
    if (previousFileName) deletePhoto(previousFileName);
  }

  /** Returns the draft, or undefined if there is none, and empties the composer. */
  function takeDraft() {
    const currentDraft = getDraft(draftName);
    deleteDraft(draftName);
    return currentDraft;
  }

  return { ...draft, setText, setPhoto, takeDraft };
}
