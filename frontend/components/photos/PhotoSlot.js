import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import AppPressable from '@/components/ui/AppPressable';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import styles from '@/styles/components/photos/PhotoSlot.styles';

import CameraModal from './CameraModal';
import StoredPhoto from './StoredPhoto';

/** A form field for one photo. `value` is the photo's file name, or null. */
export default function PhotoSlot({ label, value, onChange, hasError, style }) {
  const { t } = useTranslation('photos');
  const [isCameraVisible, setIsCameraVisible] = useState(false);
  const isInvalid = hasError && !value;
  const colorProps = { tone: isInvalid ? 'danger' : undefined, color: value ? 'text' : 'textSecondary' };

  function handlePress() {
    Keyboard.dismiss();
    setIsCameraVisible(true);
  }

  return (
    <View style={[styles.container, style]}>
      <AppPressable
        aria-label={t(value ? 'slot.taken' : 'slot.empty', { label })}
        onPress={handlePress}
        style={[styles.slot, !value && styles.empty, isInvalid && styles.invalid]}
      >
        {Boolean(value) && <StoredPhoto fileName={value} style={styles.thumbnail} />}
        <Icon name={value ? 'checkmark-circle' : 'camera-outline'} size="lg" {...colorProps} />
        <AppText variant="pill" align="center" numberOfLines={2} {...colorProps}>
          {label}
        </AppText>
      </AppPressable>
      <CameraModal
        visible={isCameraVisible}
        title={label}
        fileName={value}
        onCapture={onChange}
        onRemove={() => onChange(null)}
        onClose={() => setIsCameraVisible(false)}
      />
    </View>
  );
}
