import multer from 'multer';
import { invalid, Refusal } from '../lib/refusal.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

/** Reads the multipart part `file` into `req.file.buffer`, and the other parts into `req.body`. */
export function receiveFile(maxBytes) {
  const receive = multer({
    defParamCharset: 'utf8',
    // Multer refuses a file that reaches its limit, and ours is inclusive.
    limits: { fileSize: maxBytes + 1, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file');
  const megabytes = maxBytes / 2 ** 20;
  const tooLarge = () =>
    new Refusal(413, 'too_large', `The file is over ${megabytes} MB`, `文件不能超过 ${megabytes} MB`);

  return (req, res, next) => {
    if (req.headers['content-length'] > maxBytes + FORM_OVERHEAD_BYTES) return next(tooLarge());
    receive(req, res, (error) => {
      if (error?.code === 'LIMIT_FILE_SIZE' || req.file?.size > maxBytes) return next(tooLarge());
      if (!error && req.file) return next();
      next(invalid({ file: { en: 'Send one file, in a part named "file"', zh: '请在 file 字段中上传一个文件' } }));
    });
  };
}
