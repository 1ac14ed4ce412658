import type { TextStyle } from 'react-native';

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  title: { fontSize: 24, lineHeight: 31, fontWeight: '600' },
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
