const path = require('node:path');
const { colors, fontFamilies, radii, spacing, typeScale } = require('./src/design-system/tokens.ts');

module.exports = {
  content: [path.join(__dirname, '{app,src}/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font family of its own, as on phones.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fontFamilies,
    fontSize: typeScale,
    spacing,
    extend: { borderRadius: radii, maxWidth: { column: '640px', desk: '1080px' } },
  },
};
