import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Input from '@/components/ui/Input';
import { classifyInput } from '@/utils/tokens';

import KeepAwake from './KeepAwake';

/**
 * Receives the keystrokes of a physical reader. While `active`, it holds the focus and keeps the display on.
 * It is uncontrolled because a reader types faster than a controlled input re-renders.
 */
export default function ReaderField({ active, onSubmit, ...inputProps }) {
  const { t } = useTranslation('scanner');
  const inputRef = useRef(null);
  const startTimeRef = useRef(null);
  const [blurCount, setBlurCount] = useState(0);

  useEffect(() => {
    if (active) inputRef.current.focus();
  }, [active, blurCount]);

  function handleChangeText() {
    startTimeRef.current = startTimeRef.current ?? performance.now();
  }

  function handleSubmit({ nativeEvent: { text } }) {
    const endTime = performance.now();
    const durationMs = endTime - (startTimeRef.current ?? endTime);
    startTimeRef.current = null;
    inputRef.current.clear();
    onSubmit(text, classifyInput({ characterCount: text.length, durationMs }));
  }

  return (
    <>
      {active && <KeepAwake />}
      <Input
        // Remounting applies autoFocus again. Unlike focus(), it waits until the screen is attached to the window.
        key={active}
        ref={inputRef}
        aria-label={t('reader.label')}
        autoFocus={active}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        caretHidden
        contextMenuHidden
        disableKeyboardShortcuts
        showSoftInputOnFocus={false}
        submitBehavior="submit"
        onBlur={() => setBlurCount(blurCount + 1)}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        {...inputProps}
      />
    </>
  );
}
