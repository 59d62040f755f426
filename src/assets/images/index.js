// The PNGs are rendered from `svg/` at zoom 1, 2 and 3, for example:
// rsvg-convert --zoom 2 --output bin@2x.png svg/bin.svg
export const images = {
  bin: { source: require('./bin.png'), aspectRatio: 116 / 98 },
  binWithTags: { source: require('./binWithTags.png'), aspectRatio: 232 / 196 },
  fieldRows: { source: require('./fieldRows.png'), aspectRatio: 390 / 170 },
  logo: { source: require('./logo.png'), aspectRatio: 1 },
  nfcOff: { source: require('./nfcOff.png'), aspectRatio: 1 },
  offline: { source: require('./offline.png'), aspectRatio: 1 },
  scanTagA: { source: require('./scanTagA.png'), aspectRatio: 320 / 212 },
  scanTagB: { source: require('./scanTagB.png'), aspectRatio: 320 / 212 },
};
