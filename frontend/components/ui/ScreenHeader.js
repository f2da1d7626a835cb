import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from '@/styles/components/ui/ScreenHeader.styles';

import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

export default function ScreenHeader({ title, subtitle, action, onBack }) {
  const { t } = useTranslation();

  return (
    <Row wrap={!onBack} style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />}
      <View style={onBack ? styles.stackTitle : styles.tabTitle}>
        <AppText role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(action) && <Row gap="sm">{action}</Row>}
    </Row>
  );
}
