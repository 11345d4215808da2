const { unstable_transformerPath } = require('expo/metro-config');
const { onceForBoth } = require('./once-for-both');

const expo = require(unstable_transformerPath);

module.exports = {
  ...expo,
  transform(config, root, path, data, options) {
    const transform = () => expo.transform(config, root, path, data, options);
    return options.type === 'module' ? onceForBoth(path, String(data), transform) : transform();
  },
};
