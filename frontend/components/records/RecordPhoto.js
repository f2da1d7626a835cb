import ZoomablePhoto from '@/components/photos/ZoomablePhoto';
import AppText from '@/components/ui/AppText';
import Column from '@/components/ui/Column';
import styles from '@/styles/components/records/RecordPhoto.styles';

export default function RecordPhoto({ label, photoKey, fileName }) {
  return (
    <Column gap="xs">
      <ZoomablePhoto label={label} photoKey={photoKey} fileName={fileName} style={styles.thumbnail} />
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </Column>
  );
}
