import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StoredImage } from '../../components';

const INITIAL_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 9 / 16;

/** The frame takes the photo's shape, so that a portrait card also fills the width and is legible. */
export function AppointmentCardPhoto({ fileId }: { fileId: string }): ReactElement {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  return (
    <StoredImage
      key={fileId}
      fileId={fileId}
      label={t('report.appointmentCard')}
      onLoad={({ source }) =>
        setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO))
      }
      style={{ width: '100%', aspectRatio }}
    />
  );
}
