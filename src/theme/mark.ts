/** Three pennants on a string, as SVG paths. */
export const MARK = {
  width: 120,
  height: 62,
  string: 'M2 4 Q60 32 118 4',
  pennants: [
    { colour: 'primary', outline: 'M13 8.8 Q26.5 14.1 40 16.3 L17 47 Z' },
    { colour: 'secondary', outline: 'M46 17.2 Q60 18.8 74 17.2 L60 57 Z' },
    { colour: 'warning', outline: 'M80 16.3 Q93.5 14.1 107 8.8 L103 47 Z' },
  ],
} as const;
