/** One line per request. The query string, headers and body hold positions and tokens, so they are left out. */
export const requestLog = (log) => (req, res, next) => {
  const started = performance.now();
  const { method } = req;
  // A query string that lost its question mark is still one.
  const [path] = req.path.split('&', 1);
  res.on('finish', () =>
    log.info({ method, path, status: res.statusCode, ms: Math.round(performance.now() - started) }),
  );
  next();
};
