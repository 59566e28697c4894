const { hairlineWidth } = require('nativewind/theme');
const { colors } = require('./lib/theme/colors');

module.exports = {
  darkMode: 'class',
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderWidth: { hairline: hairlineWidth() } },
  },
};
