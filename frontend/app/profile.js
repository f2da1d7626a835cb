import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import DevicePreferences from '@/components/profile/DevicePreferences';
import SignOutButton from '@/components/profile/SignOutButton';
import DetailList from '@/components/ui/DetailList';
import ListRow from '@/components/ui/ListRow';
import Screen from '@/components/ui/Screen';
import StatusPill from '@/components/ui/StatusPill';
import { useConfigStore } from '@/stores/configStore';

export default function ProfileScreen() {
  const { t } = useTranslation('profile');
  const { staff, complex } = useConfigStore();

  return (
    <Screen
      scroll
      title={t('title')}
      headerAction={<StatusPill label={t(`roles.${staff.role}`)} />}
      footer={<SignOutButton />}
    >
      <ListRow avatarName={staff.name} title={staff.name} subtitle={staff.email} />
      <DetailList
        items={[
          { label: t('complex'), value: complex.name },
          { label: t('gate'), value: staff.gateName },
          { label: t('version'), value: Constants.expoConfig.version },
        ]}
      />
      <DevicePreferences />
    </Screen>
  );
}
