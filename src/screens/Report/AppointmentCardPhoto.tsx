import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StoredImage } from '../../components';

export function AppointmentCardPhoto({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <StoredImage
      key={fileId}
      fileId={fileId}
      label={t('report.appointmentCard')}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3 },
});
