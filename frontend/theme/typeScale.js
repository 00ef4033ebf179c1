// Font size and line height in points, by Tailwind's size name. CommonJS, as its config reads it.
module.exports = {
  TYPE_SCALE: {
    xs: [12, 16],
    sm: [14, 19],
    base: [16, 22],
    lg: [18, 24],
    xl: [20, 26],
    '2xl': [24, 30],
  },
};
