const colors = require('./src/themes/colors.json');
const {fonts, sizes} = require('./src/themes/typography.json');

const mapValues = (object, valueOf) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, valueOf(value, key)]),
  );

module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  corePlugins: {fontWeight: false},
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(colors.light.roles, (_, role) => `var(--${role})`),
    },
    fontSize: mapValues(sizes, ({size, line}) => [`${size}px`, `${line}px`]),
    extend: {fontFamily: fonts, borderRadius: {card: '17px'}},
  },
};
