import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Exhibit } from '../../domain/types';
import { useExhibitDownload } from '../../hooks/useExhibitDownload';
import { useRuntime } from '../../hooks/useRuntime';
import { useCatalog } from '../../hooks/useStores';
import { listExhibitIds } from '../../stores/exhibitStore';
import { palettes, spacing } from '../../theme';
import { Card, useCardStyles } from '../atoms/Card';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { Notice } from '../molecules/Notice';
import { ExhibitViewer } from './ExhibitViewer';

/** Leaves room on the screen for the question and its first options. */
const MAX_WINDOW_HEIGHT_SHARE = 0.3;

function StoredExhibit({ exhibit, aspectRatio }: { exhibit: Exhibit; aspectRatio: number }) {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const { exhibits } = useRuntime();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_SHARE;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { data: uri } = useQuery({
    queryKey: ['exhibitImage', exhibit.id],
    queryFn: () => exhibits.readImage(exhibit.id),
    refetchOnWindowFocus: false,
    // The image leaves memory with the last component that shows it.
    gcTime: 0,
  });
  return (
    <>
      <Touchable
        aria-label={t('exhibit.enlargeLabel', { altText: exhibit.altText })}
        onPress={() => setIsEnlarged(true)}
        style={[cardStyles.surface, styles.card]}
      >
        <View aria-hidden style={styles.paper}>
          <View style={[styles.frame, { aspectRatio, maxHeight }]}>
            {uri ? (
              <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
            ) : null}
          </View>
        </View>
        <Row style={styles.caption}>
          <Icon icon={Maximize} color="textMuted" size={14} />
          <Text variant="caption" color="textMuted">
            {t('exhibit.enlarge')}
          </Text>
        </Row>
      </Touchable>
      {isEnlarged && uri ? (
        <ExhibitViewer
          uri={uri}
          altText={exhibit.altText}
          aspectRatio={aspectRatio}
          onClose={() => setIsEnlarged(false)}
        />
      ) : null}
    </>
  );
}

function DownloadNotice() {
  const { t } = useTranslation();
  const { isFetching, refetch } = useExhibitDownload();
  return (
    <Notice
      icon={ImageOff}
      message={t(isFetching ? 'exhibit.downloading' : 'exhibit.notDownloaded')}
      action={isFetching ? undefined : { label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}

function MissingExhibit({ exhibit }: { exhibit: Exhibit }) {
  const { t } = useTranslation();
  const isPublished = listExhibitIds(useCatalog()).has(exhibit.id);
  return (
    <Card>
      {isPublished ? (
        <DownloadNotice />
      ) : (
        <Notice tone="neutral" icon={ImageOff} message={t('exhibit.removed')} />
      )}
      <Text>{exhibit.altText}</Text>
    </Card>
  );
}

/** A question's picture, or its alt text while the picture is not on this phone. */
export function ExhibitImage({ exhibit }: { exhibit: Exhibit }) {
  const stored = useStore(useRuntime().exhibits, (state) =>
    state.exhibits.find(({ id }) => id === exhibit.id),
  );
  if (!stored) return <MissingExhibit exhibit={exhibit} />;
  return <StoredExhibit key={exhibit.id} exhibit={exhibit} aspectRatio={stored.aspectRatio} />;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  // The server draws every exhibit on white.
  paper: { padding: spacing.sm, backgroundColor: palettes.light.surface },
  frame: { width: '100%', alignSelf: 'center' },
  caption: { justifyContent: 'center', padding: spacing.sm },
});
