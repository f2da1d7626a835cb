import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { deleteDraft, getDraft, saveDraft } from '@/services/sync/drafts';
import { submitRecord } from '@/services/sync/submission';

/**
 * A react-hook-form form for one new record. Its values and record id persist as the draft `name` on every change.
 *
 * `submitDraft({ type, body, photos })` saves the record once: after it succeeds, further calls return the same result.
 * `resetDraft(values)` starts the next record, with a new id and `values` over the defaults.
 */
export function useDraftForm({ name, defaultValues }) {
  const [restoredDraft, setRestoredDraft] = useState(() => getDraft(name));
  const [initialRecordId] = useState(() => restoredDraft?.recordId ?? randomUUID());
  const form = useForm({ defaultValues: { ...defaultValues, ...restoredDraft?.values } });
  const recordIdRef = useRef(initialRecordId);
  const submissionRef = useRef(null);
  // A pending mutation holds back the reload of an update.
  const { mutateAsync: saveRecord } = useMutation({ mutationFn: submitRecord, gcTime: 0 });

  useEffect(() => {
    function handleChange({ values }) {
      if (!submissionRef.current) {
        // react-hook-form mutates `values` in place.
        saveDraft(name, { recordId: recordIdRef.current, values: structuredClone(values) });
      }
    }
    return form.subscribe({ formState: { values: true }, callback: handleChange });
  }, [form, name]);

  function submitDraft({ type, body, photos }) {
    if (!submissionRef.current) {
      const request = { type, body: { ...body, id: recordIdRef.current }, photos, draftName: name };
      submissionRef.current = saveRecord(request).catch((error) => {
        submissionRef.current = null;
        throw error;
      });
    }
    return submissionRef.current;
  }

  function resetDraft(values) {
    form.reset({ ...defaultValues, ...values });
    // After a slow save, the draft can belong to a form that opened meanwhile.
    if (getDraft(name)?.recordId === recordIdRef.current) deleteDraft(name);
    recordIdRef.current = randomUUID();
    submissionRef.current = null;
    setRestoredDraft(undefined);
  }

  return { form, isRestored: restoredDraft !== undefined, submitDraft, resetDraft };
}
