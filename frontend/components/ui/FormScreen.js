import { useCallback, useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';

import { FieldErrorContext } from '@/contexts/FieldErrorContext';
import { SIZES } from '@/styles/theme';

import Screen from './Screen';

// An error sits below its field, so this much content above it must be visible too.
const FIELD_HEIGHT = SIZES.input * 3;

function measureTop(view, ancestorView) {
  return new Promise((resolve) => view.measureLayout(ancestorView, (_left, top) => resolve(top)));
}

/** A scrolling Screen that brings the topmost FieldError into view after each submit of `control`. */
export default function FormScreen({ control, children, ...screenProps }) {
  const { submitCount } = useFormState({ control });
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const errorViewsRef = useRef(new Set());

  const registerErrorView = useCallback((view) => {
    errorViewsRef.current.add(view);
    return () => errorViewsRef.current.delete(view);
  }, []);

  useEffect(() => {
    if (errorViewsRef.current.size === 0) return;
    const measurements = Array.from(errorViewsRef.current, (view) => measureTop(view, contentRef.current));
    Promise.all(measurements).then((tops) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - FIELD_HEIGHT, 0) });
    });
  }, [submitCount]);

  return (
    <Screen scroll scrollViewRef={scrollViewRef} contentRef={contentRef} {...screenProps}>
      <FieldErrorContext value={registerErrorView}>{children}</FieldErrorContext>
    </Screen>
  );
}
