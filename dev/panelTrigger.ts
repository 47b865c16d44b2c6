import { DevSettings, Platform } from 'react-native';

import { palettes } from '../src/theme';

declare const window: {
  location: { hash: string };
  addEventListener(type: 'hashchange', listener: () => void): void;
  matchMedia(query: string): { matches: boolean };
  document: { documentElement: { insertAdjacentHTML(position: 'beforeend', html: string): void } };
};

export const PANEL_TITLE = 'Fake store';

const PANEL_HASH = '#store';
/** The condition on which preview.css draws the app inside a phone-sized frame. */
const FRAMED_PREVIEW_QUERY = '(min-width: 1100px) and (pointer: fine)';

/** Adds the controls that call `openPanel`. None of them is drawn over the app. */
export function registerPanelTrigger(openPanel: () => void): void {
  if (Platform.OS !== 'web') {
    DevSettings.addMenuItem(PANEL_TITLE, openPanel);
    return;
  }
  function handleHashChange(): void {
    if (window.location.hash !== PANEL_HASH) return;
    window.location.hash = '';
    openPanel();
  }
  window.addEventListener('hashchange', handleHashChange);
  handleHashChange();
  if (window.matchMedia(FRAMED_PREVIEW_QUERY).matches) {
    const style = `position:fixed;right:24px;bottom:24px;font:14px sans-serif;color:${palettes.navy.textMuted}`;
    const link = `<a href="${PANEL_HASH}" style="${style}">${PANEL_TITLE}</a>`;
    window.document.documentElement.insertAdjacentHTML('beforeend', link);
  }
}
