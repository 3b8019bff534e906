import type { TextProps } from 'react-native';

/** For text that would hide the scene if it grew freely. A browser leaves a size in pixels alone. */
export const cappedType = (fontSize: number): TextProps => ({
  maxFontSizeMultiplier: 1.3,
  style: { fontSize, lineHeight: fontSize * 1.4 },
});
