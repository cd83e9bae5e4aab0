// Each weight is its own family: Android finds a font by file name and iOS by PostScript name.
export const fonts = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-Semibold',
  bold: 'SourceSans3-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
};
