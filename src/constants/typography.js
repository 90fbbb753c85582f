// Android cannot select a weight within a font family loaded at run time, so each weight is its own family.
export const FONT_FAMILY = Object.freeze({
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  monospace: 'RobotoMono_400Regular',
  monospaceBold: 'RobotoMono_700Bold',
});

const { regular, bold, extraBold, monospace } = FONT_FAMILY;
const TABULAR_NUMBERS = ['tabular-nums'];

export const TEXT_VARIANTS = Object.freeze({
  tunerNote: { fontFamily: extraBold, fontSize: 76 },
  tempo: { fontFamily: extraBold, fontSize: 48, fontVariant: TABULAR_NUMBERS },
  prompt: { fontFamily: extraBold, fontSize: 40 },
  pageTitle: { fontFamily: extraBold, fontSize: 28 },
  figure: { fontFamily: extraBold, fontSize: 28, fontVariant: TABULAR_NUMBERS },
  sheetTitle: { fontFamily: extraBold, fontSize: 20 },
  header: { fontFamily: extraBold, fontSize: 17 },
  cardTitle: { fontFamily: extraBold, fontSize: 16 },
  number: { fontFamily: extraBold, fontSize: 16, fontVariant: TABULAR_NUMBERS },
  body: { fontFamily: regular, fontSize: 15 },
  tileTitle: { fontFamily: extraBold, fontSize: 14 },
  control: { fontFamily: bold, fontSize: 14 },
  chordSheet: { fontFamily: monospace, fontSize: 14 },
  chip: { fontFamily: bold, fontSize: 13 },
  caption: { fontFamily: regular, fontSize: 12 },
  sectionLabel: { fontFamily: bold, fontSize: 11, letterSpacing: 1.5, textTransform: 'uppercase' },
  tabLabel: { fontFamily: bold, fontSize: 10 },
});

export const SVG_FONT_SIZE = Object.freeze({ xs: 9, sm: 10, md: 12, lg: 14 });

/** Upper bounds on the system text scale. Body text wraps, so it can grow more than control labels. */
export const MAX_FONT_SCALE = Object.freeze({ body: 1.8, label: 1.3 });
