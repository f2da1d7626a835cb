import { deleteDraft, getDraft, saveDraft } from '@/services/sync/drafts';
import { deletePhoto } from '@/services/sync/photos';
import { useDraftStore } from '@/stores/draftStore';

const EMPTY_DRAFT = { text: '', photoFileName: null };

/** The message being written in a thread. Every change is stored on the device. */
export function useComposerDraft(threadId) {
  const draftName = `chat:${threadId}`;
  const draft = useDraftStore((state) => state.drafts[draftName] ?? EMPTY_DRAFT);

  function setText(text) {
    saveDraft(draftName, { ...draft, text });
  }

  function setPhoto(photoFileName) {
    saveDraft(draftName, { ...draft, photoFileName });
    if (draft.photoFileName) deletePhoto(draft.photoFileName);
  }

  /** Returns the draft, or undefined if there is none, and empties the composer. */
  function takeDraft() {
    const currentDraft = getDraft(draftName);
    deleteDraft(draftName);
    return currentDraft;
  }

  return { ...draft, setText, setPhoto, takeDraft };
}
