import { useContext, useEffect, useRef } from 'react';

import { FieldErrorContext } from '@/contexts/FieldErrorContext';
import styles from '@/styles/components/ui/FieldError.styles';

import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function FieldError({ message }) {
  const viewRef = useRef(null);
  const registerErrorView = useContext(FieldErrorContext);

  useEffect(() => {
    if (message) return registerErrorView?.(viewRef.current);
  }, [message, registerErrorView]);

  if (!message) return null;
  return (
    <Row ref={viewRef} role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle" tone="danger" />
      <AppText variant="secondaryStrong" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}
