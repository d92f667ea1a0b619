const path = require('node:path');
const palettes = require('./src/theme/palettes.json');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `var(--color-${name})`]),
);

module.exports = {
  // The paths are absolute because dev/ builds with its own working directory.
  content: ['src', 'dev/menu'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, white: '#FFFFFF', black: '#000000', transparent: 'transparent' },
    fontSize: {
      display: ['32px', '39px'],
      title: ['26px', '32px'],
      heading: ['20px', '26px'],
      label: ['16px', '22px'],
      body: ['15px', '22px'],
      caption: ['13px', '18px'],
      badge: ['12px', '16px'],
      tab: ['11px', '14px'],
    },
    extend: {
      borderRadius: { card: '22px', control: '16px', chip: '14px', icon: '12px', sheet: '24px' },
    },
  },
};
