export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { tile: 12, control: 14, card: 16, hero: 20, flashcard: 24, pill: 999 };

export const sizes = {
  gutter: 16,
  touchTarget: 44,
  button: 52,
  tabBar: 64,
  tabBarMargin: 14,
  maxContentWidth: 640,
};

/** Centres content, with the page gutter, at no more than the widest readable width. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: sizes.gutter,
} as const;
