export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, card: 12, large: 16, pill: 20, round: 999 };

export const sizes = {
  touchTarget: 44,
  button: 50,
  header: 56,
  icon: 22,
  iconSmall: 16,
  iconLarge: 28,
  countBadge: 18,
  logo: 34,
  avatar: 84,
  illustration: 160,
  itemRow: 62,
  minInputWidth: 64,
  stepMarker: 30,
  countdownRing: 112,
  stripe: 5,
  swipeAction: 100,
  recipeCard: 150,
  drawer: 264,
  /** Width of the app in a window that is wider than a phone. */
  maxContentWidth: 480,
  /** Windows narrower than this use the compact layouts. */
  compactWidth: 360,
};

export const shadows = {
  card: "0 2px 6px rgba(0, 0, 0, 0.12)",
  raised: "0 6px 18px rgba(0, 0, 0, 0.24)",
};

export const opacities = { pressed: 0.7, disabled: 0.45 };
