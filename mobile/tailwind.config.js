const path = require('node:path');
const { colors, fonts } = require('./src/theme/tokens.json');

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: {
    colors,
    fontFamily: fonts,
    borderRadius: { sm: '8px', md: '12px', lg: '16px', xl: '24px', full: '9999px' },
  },
};
