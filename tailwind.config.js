const { PALETTES } = require('./src/lib/design/colors');

function getColorVariables(palette) {
  return Object.fromEntries(Object.entries(palette).map(([token, hex]) => [`--${token}`, hex]));
}

function addColorVariables({ addBase }) {
  addBase({
    ':root': getColorVariables(PALETTES.light),
    '@media (prefers-color-scheme: dark)': { ':root': getColorVariables(PALETTES.dark) },
  });
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('nativewind/preset')],
  content: { relative: true, files: ['./src/**/*.tsx', './dev/**/*.tsx'] },
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]),
      ),
      borderWidth: { hairline: '0.5px' },
    },
  },
  plugins: [addColorVariables],
};
