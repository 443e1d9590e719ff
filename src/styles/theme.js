export const palette = {
  white: "#ffffff",
  teal: {
    50: "#f0fdfa",
    100: "#ccfbf1",
    200: "#99f6e4",
    300: "#5eead4",
    600: "#0d9488",
    700: "#0f766e",
    800: "#115e59",
    900: "#134e4a",
  },
  slate: {
    50: "#f8fafc",
    100: "#f1f5f9",
    200: "#e2e8f0",
    300: "#cbd5e1",
    500: "#64748b",
    600: "#475569",
    700: "#334155",
    800: "#1e293b",
    900: "#0f172a",
  },
  coral: { 50: "#fff7ed", 100: "#ffedd5", 700: "#c2410c" },
  green: { 50: "#ecfdf5", 100: "#d1fae5", 700: "#047857" },
  amber: { 50: "#fffbeb", 100: "#fef3c7", 800: "#92400e" },
  rose: { 50: "#fff1f2", 100: "#ffe4e6", 700: "#be123c" },
  sky: { 50: "#f0f9ff", 100: "#e0f2fe", 700: "#0369a1" },
  violet: { 50: "#f5f3ff", 100: "#ede9fe", 700: "#6d28d9" },
};

export const colors = {
  background: palette.slate[50],
  surface: palette.white,
  backdrop: palette.slate[900],
  text: palette.slate[900],
  textSecondary: palette.slate[600],
  textMuted: palette.slate[500],
  textInverse: palette.white,
  border: palette.slate[200],
  borderStrong: palette.slate[300],
  primary: palette.teal[700],
  primaryAccent: palette.teal[600],
  primarySoft: palette.teal[100],
  primaryTint: palette.teal[50],
  owed: palette.coral[700],
  error: palette.rose[700],
  cameraBackground: palette.slate[800],
  cameraFrame: palette.teal[300],
};

const createTone = (shades) => ({
  foreground: shades[700],
  background: shades[100],
  tint: shades[50],
});

/** Each `foreground` has a contrast of at least 4.5:1 on its `background` and its `tint`. */
export const tones = {
  primary: createTone(palette.teal),
  neutral: {
    ...createTone(palette.slate),
    background: palette.slate[200],
    tint: palette.slate[100],
  },
  coral: createTone(palette.coral),
  success: createTone(palette.green),
  warning: { ...createTone(palette.amber), foreground: palette.amber[800] },
  error: createTone(palette.rose),
  sky: createTone(palette.sky),
  violet: createTone(palette.violet),
};

const TEXT_COLORS = {
  default: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  inverse: colors.textInverse,
};

/** Returns the text or icon color for a key of `TEXT_COLORS` or `tones`. */
export const getForegroundColor = (tone) => TEXT_COLORS[tone] ?? tones[tone].foreground;

export const gradients = {
  hero: [palette.teal[900], palette.teal[700]],
};

export const STAGE_APPEARANCE = {
  received: { tone: "neutral", icon: "basket-outline" },
  washed: { tone: "sky", icon: "washing-machine" },
  pressed: { tone: "violet", icon: "iron-outline" },
  packed: { tone: "warning", icon: "package-variant-closed" },
  delivered: { tone: "success", icon: "check-circle-outline" },
  cancelled: { tone: "error", icon: "cancel" },
};

export const PAYMENT_METHOD_ICONS = {
  cash: "cash",
  upi: "qrcode",
  card: "credit-card-outline",
  bank: "bank-outline",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 };

export const radii = { sm: 8, md: 12, lg: 16, xxl: 24, pill: 9999 };

/** Minimum width and height of a control, in dp. */
export const TOUCH_TARGET = 48;

export const shadows = {
  card: { boxShadow: "0 1px 3px rgba(15, 23, 42, 0.1)" },
  raised: { boxShadow: "0 4px 12px rgba(15, 23, 42, 0.2)" },
};

export const textVariants = {
  hero: { fontSize: 40, lineHeight: 48, weight: "bold" },
  display: { fontSize: 30, lineHeight: 38, weight: "bold" },
  headline: { fontSize: 24, lineHeight: 30, weight: "bold" },
  keypad: { fontSize: 24, lineHeight: 30, weight: "medium" },
  title: { fontSize: 20, lineHeight: 25, weight: "bold" },
  heading: { fontSize: 18, lineHeight: 24, weight: "semiBold" },
  body: { fontSize: 16, lineHeight: 22, weight: "regular" },
  bodyStrong: { fontSize: 16, lineHeight: 21, weight: "semiBold" },
  small: { fontSize: 14, lineHeight: 19, weight: "regular" },
  smallMedium: { fontSize: 14, lineHeight: 19, weight: "medium" },
  smallStrong: { fontSize: 14, lineHeight: 19, weight: "semiBold" },
  caption: { fontSize: 12, lineHeight: 16, weight: "regular" },
  captionStrong: { fontSize: 12, lineHeight: 16, weight: "semiBold" },
};
