const babelJest = require('babel-jest').default;

const INLINE_SOURCE_MAP = /\n\/\/# sourceMappingURL=data:.*$/;

/** babel-jest, with a cache that projects share and without source maps for dependencies. */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    canInstrument: transformer.canInstrument,

    // babel-jest hashes the whole project configuration, but only `babelOptions` shape the output.
    getCacheKey: (source, filePath, options) =>
      transformer.getCacheKey(source, filePath, { ...options, configString: '' }),

    // Each test file would read and parse the maps of some thousand modules again.
    process(source, filePath, options) {
      const result = transformer.process(source, filePath, options);
      if (!filePath.includes('node_modules')) return result;
      return { code: result.code.replace(INLINE_SOURCE_MAP, '') };
    },
  };
};
