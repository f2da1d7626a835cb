import styles from '@/styles/components/ui/Note.styles';

import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function Note({ icon, children }) {
  return (
    <Row gap="sm" justify="center">
      {icon && <Icon name={icon} size="sm" color="textSecondary" />}
      <AppText variant="secondary" style={styles.text}>
        {children}
      </AppText>
    </Row>
  );
}
