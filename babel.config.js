module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // react-stately, which gluestack uses, ships static class blocks.
  plugins: ['@babel/plugin-transform-class-static-block'],
};
