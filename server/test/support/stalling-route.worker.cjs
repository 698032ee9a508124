/* global BroadcastChannel */

const { gzipSync } = require('node:zlib');

const stallChannel = new BroadcastChannel('routeStalled');
stallChannel.unref();

/** Blocks its thread for good on the profile `all`, and fails on `firm`. */
module.exports = function runRouteTask({ profile, to }) {
  if (profile === 'firm') throw new Error(`No edge near ${to.lat}, ${to.lon}`);
  if (profile === 'all') {
    stallChannel.postMessage('stalled');
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  return { outcome: { kind: 'route', gzippedJson: gzipSync('{}') }, packageErrors: [] };
};
