export type Tone = "go" | "caution" | "stop" | "info" | "neutral";

type ToneColors = {
  /** A solid band, and what is drawn on it. */
  band: string;
  onBand: string;
  /** A pale ground, and text that reads on it as well as on a surface. */
  wash: string;
  ink: string;
};

export type Colors = Record<Tone, ToneColors> & {
  holder: string;
  onHolder: string;
  onHolderMuted: string;
  ground: string;
  surface: string;
  pressed: string;
  ink: string;
  muted: string;
  /** Between things. `outline` is for the edge of a control. */
  line: string;
  outline: string;
  action: string;
  onAction: string;
  scrim: string;
};

export const LIGHT: Colors = {
  holder: "#0A3D2A",
  onHolder: "#FFFFFF",
  onHolderMuted: "#B4D2C3",
  ground: "#E8ECEA",
  surface: "#FFFFFF",
  pressed: "#DCE3DF",
  ink: "#101915",
  muted: "#4A5952",
  line: "#CBD3CF",
  outline: "#6F7E77",
  action: "#0B6B42",
  onAction: "#FFFFFF",
  scrim: "#06140EA6",
  go: { band: "#137A4B", onBand: "#FFFFFF", wash: "#DDF2E6", ink: "#0A5A36" },
  caution: {
    band: "#F6BE1A",
    onBand: "#211900",
    wash: "#FDF1C9",
    ink: "#684C00",
  },
  stop: { band: "#C2281D", onBand: "#FFFFFF", wash: "#FCE4E1", ink: "#A31C13" },
  info: { band: "#1A5FA8", onBand: "#FFFFFF", wash: "#E0ECF9", ink: "#134C88" },
  neutral: {
    band: "#5A6962",
    onBand: "#FFFFFF",
    wash: "#E3E8E5",
    ink: "#3E4C45",
  },
};

export const DARK: Colors = {
  holder: "#0B2A1E",
  onHolder: "#F2F8F4",
  onHolderMuted: "#9FC0B0",
  ground: "#0E1311",
  surface: "#1B2320",
  pressed: "#2B3631",
  ink: "#EEF3F0",
  muted: "#A9B7B0",
  line: "#333F39",
  outline: "#82928A",
  action: "#62D69B",
  onAction: "#04200F",
  scrim: "#000000B8",
  go: { band: "#17794C", onBand: "#FFFFFF", wash: "#143626", ink: "#86E3B3" },
  caution: {
    band: "#E5B21F",
    onBand: "#211900",
    wash: "#3A2F0B",
    ink: "#F5D36B",
  },
  stop: { band: "#BF3328", onBand: "#FFFFFF", wash: "#431C18", ink: "#FFA79E" },
  info: { band: "#2666AE", onBand: "#FFFFFF", wash: "#162E48", ink: "#9CC7F7" },
  neutral: {
    band: "#55645D",
    onBand: "#FFFFFF",
    wash: "#2A3430",
    ink: "#C3CFC9",
  },
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 };

export const radius = { stamp: 3, plate: 6, tagEnd: 16 };

export const border = { thin: 1, thick: 2 };

export const size = {
  target: 48,
  primaryTarget: 56,
  smallIcon: 18,
  icon: 24,
  largeIcon: 44,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 720,
};

export const font = {
  regular: "PublicSans_400Regular",
  semiBold: "PublicSans_600SemiBold",
  extraBold: "PublicSans_800ExtraBold",
};

export const typography = {
  display: { fontFamily: font.extraBold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: font.extraBold, fontSize: 22, lineHeight: 28 },
  strong: { fontFamily: font.semiBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: font.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: font.semiBold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: font.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: font.semiBold, fontSize: 12, lineHeight: 16 },
  stamp: {
    fontFamily: font.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
} as const;

export const opacity = { pressed: 0.65 };
