import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components';
import { usePhoneServices } from '../../../services';
import { colors, radii } from '../../../theme';
import { parseLinkQr } from '../linkQr';

interface ViewfinderProps {
  /** Called once for each mount, although the camera reports a QR in every frame. */
  onCode: (code: string) => void;
}

export function Viewfinder({ onCode }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { QrScanner, haptics } = usePhoneServices();
  const [isForeignQr, setIsForeignQr] = useState(false);
  const hasReported = useRef(false);

  function handleScan(text: string): void {
    const code = parseLinkQr(text);
    setIsForeignQr(code === null);
    if (code !== null && !hasReported.current) {
      hasReported.current = true;
      haptics.notifySelection();
      onCode(code);
    }
  }

  return (
    <>
      {isForeignQr && <Notice tone="warning" isAlert message={t('family.scan.foreignQr')} />}
      <View style={styles.viewfinder}>
        <QrScanner onScan={handleScan} style={StyleSheet.absoluteFill} />
        <View style={styles.guide} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: radii.hero, overflow: 'hidden' },
  guide: {
    position: 'absolute',
    inset: '14%',
    borderWidth: 3,
    borderColor: colors.inverse,
    borderRadius: radii.tile,
    pointerEvents: 'none',
  },
});
