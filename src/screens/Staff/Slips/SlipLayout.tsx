import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton, Row, Skeleton, Stack, StoredImage } from '../../../components';
import { colors, radii, spacing } from '../../../theme';

interface ZoomableSlipProps {
  fileId: string | null;
  onImageLoad?: () => void;
}

interface SlipLayoutProps extends ZoomableSlipProps {
  /** Pinned below `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

const MAX_ZOOM = 4;

/** A zoomable slip beside a column of details. */
export function SlipLayout({ footer, children, ...slipProps }: SlipLayoutProps): ReactElement {
  return (
    <View style={styles.layout}>
      <ZoomableSlip {...slipProps} />
      <Stack style={styles.fill}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
          {children}
        </ScrollView>
        {footer}
      </Stack>
    </View>
  );
}

export function SlipLayoutSkeleton(): ReactElement {
  return (
    <View style={styles.layout}>
      <View style={styles.frame} />
      <View style={styles.fill}>
        <Skeleton />
      </View>
    </View>
  );
}

function ZoomableSlip({ fileId, onImageLoad }: ZoomableSlipProps): ReactElement {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(1);
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<ScrollView>(null);

  function centerImage(): void {
    horizontalRef.current?.scrollTo({ x: (width * (zoom - 1)) / 2, animated: false });
    verticalRef.current?.scrollTo({ y: (height * (zoom - 1)) / 2, animated: false });
  }

  const tabIndex = zoom > 1 ? 0 : -1;
  return (
    <View style={styles.frame} onLayout={event => setFrameSize(event.nativeEvent.layout)}>
      <ScrollView
        ref={horizontalRef}
        horizontal
        tabIndex={tabIndex}
        style={StyleSheet.absoluteFill}
      >
        <ScrollView
          ref={verticalRef}
          tabIndex={tabIndex}
          showsVerticalScrollIndicator={false}
          onContentSizeChange={centerImage}
        >
          <StoredImage
            label={t('payment.slips.image')}
            fileId={fileId}
            onLoad={onImageLoad}
            style={{ width: width * zoom, height: height * zoom }}
          />
        </ScrollView>
      </ScrollView>
      <Row gap="sm" style={styles.controls}>
        <IconButton
          icon="zoom-out"
          label={t('staffPayments.zoomOut')}
          isDisabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon="zoom-in"
          label={t('staffPayments.zoomIn')}
          isDisabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', gap: spacing.xl, padding: spacing.xl },
  fill: { flex: 1 },
  details: { gap: spacing.lg },
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.field, backgroundColor: colors.muted },
  controls: { position: 'absolute', right: spacing.lg, bottom: spacing.screen },
});
