/** The light colours of LOOK.md, for paper. */
export const PALETTE = {
  paper: "#FFFFFF",
  holder: "#0A3D2A",
  onHolderMuted: "#B4D2C3",
  ground: "#E8ECEA",
  ink: "#101915",
  muted: "#4A5952",
  line: "#CBD3CF",
  action: "#0B6B42",
};

/** For each state: a solid band, a pale wash, and ink that reads on the wash. */
export const TONES = {
  go: { band: "#137A4B", wash: "#DDF2E6", ink: "#0A5A36" },
  caution: { band: "#F6BE1A", wash: "#FDF1C9", ink: "#684C00" },
  stop: { band: "#C2281D", wash: "#FCE4E1", ink: "#A31C13" },
  info: { band: "#1A5FA8", wash: "#E0ECF9", ink: "#134C88" },
  neutral: { band: "#5A6962", wash: "#E3E8E5", ink: "#3E4C45" },
};
export type Tone = keyof typeof TONES;
