import { inLanguage } from '@hopward/common/validation';
import { languageOf } from '../lib/language.js';
import { Refusal } from '../lib/refusal.js';
import { pathToLog } from './requestLog.js';

// Socket errors, and PostgreSQL's codes for a lost connection, a lock not got, exhausted connections and a shutdown.
const isOutage = (error) =>
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08|40P01|53300|55P03|57P)/.test(error.code) ||
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered)/.test(
    error.message,
  );

/** What the caller is told about any error. */
export function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal(413, 'too_large', 'The request is too large', '请求内容过大');
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(422, 'unreadable', 'The request could not be read', '无法解析请求');
  }
  if (isOutage(error)) {
    return new Refusal(503, 'unavailable', 'Hopward is unavailable. Try again shortly.', '服务暂时不可用，请稍后再试');
  }
  return new Refusal(500, 'internal', 'Something went wrong on our side', '服务器出错了');
}

export const errorBody = ({ code, words, problems }, language) => ({
  error: { code, message: words[language], fields: problems && inLanguage(problems, language) },
});

export const replyWithError = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const refusal = toRefusal(error);
  if (refusal.status >= 500) log.error({ err: error, path: pathToLog(req) });
  res
    .status(refusal.status)
    .type('json')
    .set('Cache-Control', 'no-store')
    .json(errorBody(refusal, languageOf(req)));
};
