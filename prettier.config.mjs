export default {
  importOrder: [
    '<BUILTIN_MODULES>',
    '<THIRD_PARTY_MODULES>',
    '',
    '^@(domain|translations)/',
    '^@(server)?/',
    '^@(dev|test)/',
    '',
    '^[.]',
  ],
  importOrderTypeScriptVersion: '6.0.0',
  plugins: ['@ianvs/prettier-plugin-sort-imports'],
  printWidth: 100,
  singleQuote: true,
};
