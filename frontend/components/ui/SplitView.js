import { useIsTablet } from '@/hooks/ui/useIsTablet';
import styles from '@/styles/components/ui/SplitView.styles';

import Column from './Column';
import EmptyState from './EmptyState';
import Row from './Row';

/** Shows `list` alone on a phone, and beside `detail` (or the `placeholder` state) on a tablet. */
export default function SplitView({ list, detail, placeholder }) {
  const isTablet = useIsTablet();

  return (
    <Row gap="lg" align="stretch" style={styles.container}>
      <Column fill style={isTablet && styles.list}>
        {list}
      </Column>
      {isTablet && (
        <Column fill style={styles.detail}>
          {detail || <EmptyState tone="neutral" {...placeholder} />}
        </Column>
      )}
    </Row>
  );
}
