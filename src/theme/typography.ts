/** PostScript names, which are also the file names, so one `fontFamily` works on both platforms. */
export const fonts = {
  title: 'Fraunces-SemiBold',
  regular: 'Nunito-Medium',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.title, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fonts.title, fontSize: 21, lineHeight: 27 },
  figure: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16 },
} as const;
