// Babel writes the platform's name into a file that asks for it. Any other comes out the same for both phones.
const ASKS_FOR_PLATFORM = /Platform|EXPO_OS/;
const results = new Map();

/** Gives the result of `transform`, or the one that the other phone has already got for this file. */
exports.onceForBoth = (path, source, transform) => {
  if (ASKS_FOR_PLATFORM.test(source)) return transform();
  if (results.get(path)?.source !== source) results.set(path, { source, result: transform() });
  return results.get(path).result;
};
