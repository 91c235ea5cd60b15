const upstream = require("@expo/metro-config/babel-transformer");

// MapLibre's worker is bundled as text. Compiled as code, it would call Babel helpers that don't
// exist inside a worker, and the map would draw no shapes.
exports.transform = (file) =>
  upstream.transform(
    file.filename.endsWith("maplibre-gl-csp-worker.js")
      ? { ...file, src: `export default ${JSON.stringify(file.src)};` }
      : file,
  );

exports.getCacheKey = upstream.getCacheKey;
