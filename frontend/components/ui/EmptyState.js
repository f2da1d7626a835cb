import { View } from 'react-native';

import styles from '@/styles/components/ui/EmptyState.styles';

import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

export default function EmptyState({ icon, title, message, tone, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} iconSize="xl" tone={tone} style={styles.disc} />
      <AppText variant="heading" style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText variant="secondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <Button variant="tinted" size="compact" tone={tone} style={styles.action} {...action} />}
    </View>
  );
}
