import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { vendorFault } from '../../lib/log.js';
import { Refusal } from '../../lib/refusal.js';
import { keyedHash } from './hashes.js';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

// After this many codes have gone unused, the next takes an hour: patient guessing then gets 120 tries a day, not 7,200.
const UNUSED_CODES = 10;

const LETTERS = {
  en: (code) => ['Your Hopward code', `${code} is your Hopward sign-in code. It works for ${CODE_MINUTES} minutes.`],
  zh: (code) => ['寻麦登录验证码', `${code} 是你的寻麦登录验证码，${CODE_MINUTES} 分钟内有效。`],
};

const hashesOf = (settings, recipient, code) => [
  keyedHash(settings, recipient),
  keyedHash(settings, `${recipient} ${code}`),
];

export async function sendCode({ db, clock, settings, log, mailer, smsSender }, { email, phone }, language) {
  if (phone && !smsSender) {
    throw new Refusal(
      403,
      'phone_sign_in_off',
      'Signing in by phone is off. Use your e-mail.',
      '暂不支持手机号登录，请使用邮箱',
    );
  }
  const code = String(randomInt(1e6)).padStart(6, '0');
  const hashes = hashesOf(settings, email ?? phone, code);
  const now = clock.now();
  const stored = await db.run(
    `insert into sign_in_codes as earlier (recipient_hash, code_hash, sent_at, expires_at) values ($1, $2, $3, $4)
     on conflict (recipient_hash) do update set code_hash = $2, sent_at = $3, expires_at = $4, tries = 0,
       unused = case when earlier.code_hash is null then 0 else earlier.unused + 1 end
     where earlier.code_hash is null
        or earlier.sent_at <= $3::timestamptz - case when earlier.unused < ${UNUSED_CODES} then interval '1 minute' else interval '1 hour' end`,
    [...hashes, now, addMinutes(now, CODE_MINUTES)],
  );
  if (!stored) {
    const waitsLong = await db.one('select from sign_in_codes where recipient_hash = $1 and unused >= $2', [
      hashes[0],
      UNUSED_CODES,
    ]);
    if (waitsLong)
      throw new Refusal(
        429,
        'too_many_codes',
        'Too many codes were asked for. Try again in an hour.',
        '获取验证码次数过多，请一小时后再试',
      );
    throw new Refusal(
      429,
      'code_just_sent',
      'A code was just sent. Ask for another in a minute.',
      '验证码刚刚已发送，请一分钟后再获取',
    );
  }

  const [subject, text] = LETTERS[language](code);
  try {
    await (email ? mailer.send(email, subject, text) : smsSender.send(phone, text));
  } catch (error) {
    log.error({ ...vendorFault(error), channel: email ? 'email' : 'sms' }, 'A sign-in code could not be sent');
    await db.run('delete from sign_in_codes where recipient_hash = $1 and code_hash = $2 and tries = 0', hashes);
    throw new Refusal(503, 'code_not_sent', 'The code could not be sent. Try again.', '验证码发送失败，请重试');
  }
}

/** Uses up the code, or refuses. One statement counts the try and judges it, so racing guesses gain nothing. */
export async function spendCode({ db, clock, settings }, { email, phone, code }) {
  const attempt = await db.one(
    `update sign_in_codes
     set tries = tries + 1, code_hash = case when tries < $4 then nullif(code_hash, $2) else code_hash end
     where recipient_hash = $1 and code_hash is not null and expires_at > $3
     returning tries, code_hash is null as correct`,
    [...hashesOf(settings, email ?? phone, code), clock.now(), MAX_TRIES],
  );
  if (attempt?.correct) return;
  if (attempt?.tries > MAX_TRIES) {
    throw new Refusal(429, 'too_many_tries', 'Too many tries. Ask for a new code.', '尝试次数过多，请重新获取验证码');
  }
  throw new Refusal(401, 'wrong_code', 'That code is wrong or has expired', '验证码错误或已过期');
}

export const forgetExpiredCodes = ({ db, clock }) =>
  db.run("delete from sign_in_codes where expires_at <= $1::timestamptz - interval '1 day'", [clock.now()]);
