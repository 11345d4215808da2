const { createTransformer } = require('babel-jest');
const { onceForBoth } = require('./once-for-both');

exports.createTransformer = ({ platform }) => {
  const babel = createTransformer({
    // With the React Compiler on, as in the app, so that tests see the same renders.
    caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
    // Metro answers import() in the app. Jest only knows require().
    plugins: ['@babel/plugin-transform-dynamic-import'],
  });
  return {
    getCacheKey: babel.getCacheKey,
    process: (source, path, options) => onceForBoth(path, source, () => babel.process(source, path, options)),
  };
};
