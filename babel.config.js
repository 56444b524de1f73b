module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // react-stately, which gluestack uses, ships static class blocks.
  plugins: ['@babel/plugin-transform-class-static-block'],
  overrides: [
    {
      test: file => Boolean(file) && !file.includes('node_modules'),
      plugins: [['module:react-native-dotenv', { quiet: true }]],
    },
  ],
};
