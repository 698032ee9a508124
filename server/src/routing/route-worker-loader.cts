// Piscina loads a worker with require(). Node 20 aborts the whole process if a timeout or shutdown
// terminates a thread inside require() of an ES module, so this CommonJS file imports it instead.
module.exports = import('./route.worker.js').then((worker) => worker.runRouteTask);
