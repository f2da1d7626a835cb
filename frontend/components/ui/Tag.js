import styles from '@/styles/components/ui/Tag.styles';

import AppText from './AppText';

export default function Tag({ label, ...textProps }) {
  return (
    <AppText variant="pill" style={styles.tag} {...textProps}>
      {label}
    </AppText>
  );
}
