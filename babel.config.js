module.exports = {
  plugins: [
    [
      'module-resolver',
      {
        // The path prefixes of tsconfig.json.
        alias: {
          '@': './src',
          '@dev': './dev',
          '@domain': './domain',
          '@server': './server',
          '@test': './test',
          '@translations': './translations',
        },
        cwd: __dirname,
      },
    ],
    // zod 4 uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  presets: ['module:@react-native/babel-preset'],
};
