import AppText from '@/components/ui/AppText';
import { useNow } from '@/hooks/sync/useNow';
import styles from '@/styles/components/calls/CallTimer.styles';
import { formatCallDuration } from '@/utils/callDisplay';

export default function CallTimer({ answeredAt }) {
  const now = useNow(1000);

  return (
    <AppText role="timer" variant="heading" style={styles.timer}>
      {formatCallDuration(answeredAt, now)}
    </AppText>
  );
}
