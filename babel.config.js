module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Marks each module with an assignment in place of a `defineProperty` call, which saves bytecode.
  assumptions: { enumerableModuleMeta: true },
  plugins: [['inline-import', { extensions: ['.sql', '.md'] }]],
};
