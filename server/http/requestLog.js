const READS = new Set(['GET', 'HEAD']);

function levelOf(method, status) {
  if (status >= 500) return 'error';
  return status >= 400 || !READS.has(method) ? 'info' : 'debug';
}

/** Logs the route's pattern, never its address: queries hold barcodes, positions and skin tags. */
export function logRequests(app) {
  app.addHook('onResponse', (request, reply, done) => {
    const level = levelOf(request.method, reply.statusCode);
    if (app.log.isLevelEnabled(level)) {
      const { method, routeOptions } = request;
      const milliseconds = Math.round(reply.elapsedTime);
      app.log[level]({ method, route: routeOptions.url, status: reply.statusCode, milliseconds }, 'request');
    }
    done();
  });
}
