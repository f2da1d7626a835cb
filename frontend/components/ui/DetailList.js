import { isValidElement } from 'react';

import styles from '@/styles/components/ui/DetailList.styles';

import AppText from './AppText';
import Card from './Card';
import Row from './Row';

/** A card of label and value rows. Falsy items and items without a value are left out. */
export default function DetailList({ items }) {
  const visibleItems = items.filter((item) => item?.value || item?.value === 0);

  return (
    <Card style={styles.card}>
      {visibleItems.map(({ label, value }, index) => (
        <Row key={label} justify="space-between" style={[styles.row, index > 0 && styles.divider]}>
          <AppText variant="secondary" style={styles.label}>
            {label}
          </AppText>
          {isValidElement(value) ? (
            value
          ) : (
            <AppText variant="bodyStrong" style={styles.value}>
              {value}
            </AppText>
          )}
        </Row>
      ))}
    </Card>
  );
}
