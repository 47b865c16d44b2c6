const light = {
  background: '#F8F9FC',
  surface: '#FFFFFF',
  border: '#E3E6EF',
  text: '#1A2151',
  textMuted: '#5B6180',
  primary: '#1A2151',
  onPrimary: '#FFFFFF',
  accent: '#A9D84F',
  onAccent: '#0D112B',
  accentText: '#44690F',
  accentSurface: '#EDF8D5',
  heroSurface: '#1A2151',
  heroShape: '#2D3672',
  tabBar: '#0D112B',
  tabIcon: '#C5CAE3',
  tabSurface: '#FFFFFF14',
  progressFill: '#6FA01F',
  progressTrack: '#E9ECF4',
  warningFill: '#D9820B',
  controlOff: '#858CAB',
  controlThumb: '#FFFFFF',
  success: '#1B7A3D',
  successSurface: '#E4F7EA',
  error: '#B9271D',
  errorSurface: '#FDECEA',
  warning: '#8A4B00',
  warningSurface: '#FFF2DB',
  info: '#3B46A8',
  infoSurface: '#ECEEFF',
  scrim: '#0D112B99',
  shadow: '#0D112B26',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#0B0F24',
  surface: '#171C3A',
  border: '#2A3157',
  text: '#F2F4FC',
  textMuted: '#A9B0CF',
  primary: '#A9D84F',
  onPrimary: '#0D112B',
  accentText: '#B9E463',
  accentSurface: '#26351A',
  heroSurface: '#252C5C',
  tabBar: '#252C5C',
  progressFill: '#94C23C',
  progressTrack: '#2A3157',
  warningFill: '#FFB347',
  controlOff: '#666E99',
  success: '#6FDB92',
  successSurface: '#15321F',
  error: '#FF9A90',
  errorSurface: '#3D1A1C',
  warning: '#FFC66B',
  warningSurface: '#3A2A10',
  info: '#B4BCFF',
  infoSurface: '#252C5C',
  scrim: '#000000B3',
  shadow: '#00000066',
};

/** For whatever sits on navy in both themes: hero cards, Onboarding, the Paywall, the exam header. */
const navy: Colors = {
  ...dark,
  background: '#0D112B',
  surface: '#1A2151',
  border: '#2D3672',
  text: '#FFFFFF',
  textMuted: '#C5CAE3',
  progressFill: '#A9D84F',
  progressTrack: '#3B4585',
};

export const palettes = { light, dark, navy };

export type PaletteName = keyof typeof palettes;

/** A foreground colour and the tinted surface that it is readable on. */
export const tones = {
  neutral: { color: 'textMuted', surface: 'progressTrack' },
  accent: { color: 'accentText', surface: 'accentSurface' },
  brand: { color: 'onAccent', surface: 'accent' },
  success: { color: 'success', surface: 'successSurface' },
  error: { color: 'error', surface: 'errorSurface' },
  warning: { color: 'warning', surface: 'warningSurface' },
  info: { color: 'info', surface: 'infoSurface' },
} as const satisfies Record<string, { color: ColorName; surface: ColorName }>;

export type Tone = keyof typeof tones;
