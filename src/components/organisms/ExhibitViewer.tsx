import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Size, usePinchZoom } from '../../hooks/usePinchZoom';
import { contentColumn, PaletteContext, palettes, spacing } from '../../theme';
import { FixedView } from '../atoms/FixedView';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { ScreenHeader } from '../molecules/ScreenHeader';

interface ExhibitViewerProps {
  uri: string;
  altText: string;
  aspectRatio: number;
  onClose: () => void;
}

const ZOOM_STEP = 1.6;

/** An exhibit that fills the window. Render it only while it is open. */
export function ExhibitViewer({ uri, altText, aspectRatio, onClose }: ExhibitViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [viewportSize, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(viewportSize.width, viewportSize.height * aspectRatio);
  const imageSize = { width, height: width / aspectRatio };
  const { gesture, zoomStyle, multiplyScale } = usePinchZoom(imageSize, viewportSize);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('exhibit.title')}
      onRequestClose={onClose}
    >
      <PaletteContext value="navy">
        {/* On Android a Modal is outside the app's own GestureHandlerRootView. */}
        <GestureHandlerRootView
          style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <StatusBar barStyle="light-content" />
          <FixedView style={styles.bar}>
            <ScreenHeader title={t('exhibit.title')} leaveAction="close" onLeave={onClose} />
          </FixedView>
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              aria-label={altText}
              onLayout={({ nativeEvent: { layout } }) =>
                setViewportSize({ width: layout.width, height: layout.height })
              }
              style={styles.viewport}
            >
              <Animated.View style={[styles.image, zoomStyle]}>
                <Image source={{ uri }} resizeMethod="scale" style={imageSize} />
              </Animated.View>
            </View>
          </GestureDetector>
          <FixedView style={styles.bar}>
            <Row>
              <IconButton
                icon={ZoomOut}
                accessibilityLabel={t('exhibit.zoomOut')}
                onPress={() => multiplyScale(1 / ZOOM_STEP)}
              />
              <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
                {t('exhibit.zoomHint')}
              </Text>
              <IconButton
                icon={ZoomIn}
                accessibilityLabel={t('exhibit.zoomIn')}
                onPress={() => multiplyScale(ZOOM_STEP)}
              />
            </Row>
          </FixedView>
        </GestureHandlerRootView>
      </PaletteContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palettes.navy.background },
  bar: { ...contentColumn, paddingVertical: spacing.md },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { pointerEvents: 'none' },
  hint: { flex: 1 },
});
