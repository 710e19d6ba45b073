/** The language to answer a request in. */
export const languageOf = (req) => (/^\s*zh/i.test(req.headers['accept-language'] ?? '') ? 'zh' : 'en');
