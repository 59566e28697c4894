const { hairlineWidth } = require('nativewind/theme');
const { colors } = require('./lib/theme/colors');

// NativeWind takes the web for a phone here, and would write CSS that browsers drop.
const hairline = process.env.NATIVEWIND_OS === 'web' ? '1px' : hairlineWidth();

module.exports = {
  darkMode: 'class',
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderWidth: { hairline } },
  },
};
