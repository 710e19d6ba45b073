/** A tile's number is a position too, and a query string that lost its question mark is still one. */
export const pathToLog = (req) => req.path.replace(/(?<=^\/streets\/).*|&.*/, '');

/** One line per request. The query string, headers and body hold positions and tokens, so they are left out. */
export const requestLog = (log) => (req, res, next) => {
  const started = performance.now();
  const { method } = req;
  const path = pathToLog(req);
  res.on('finish', () =>
    log.info({ method, path, status: res.statusCode, ms: Math.round(performance.now() - started) }),
  );
  next();
};
