import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppStateChange } from './useAppStateChange';
import { useContentDownload } from './useContentDownload';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** Connects the content download and the storage to the phone's network and app state. */
export function useCoreLifecycle(): void {
  const { t } = useTranslation();
  const { database, summary } = useRuntime();
  const showToast = useToast();
  const hasDamagedData = useStore(database.health, (health) => health.hasDamagedData);

  useContentDownload();

  useEffect(
    () => NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false)),
    [],
  );

  useAppStateChange('active', () => focusManager.setFocused(true));
  useAppStateChange('background', () => {
    focusManager.setFocused(false);
    void summary.saveSnapshotIfStale();
  });

  useEffect(() => {
    void summary.saveSnapshotIfStale();
  }, [summary]);

  useEffect(() => {
    if (hasDamagedData) showToast(t('common.damagedData'), 'error');
  }, [hasDamagedData, showToast, t]);
}
