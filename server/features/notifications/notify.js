import { vendorFault } from '../../lib/log.js';

/**
 * Tells a user something through the PushSender, if there is one and their switch is on.
 * `words` is `{ en: [title, body], zh: [title, body] }`. Call it after the commit: a failure is only logged.
 */
export async function notify({ db, log, pushSender }, userId, words) {
  if (!pushSender) return;
  const failed = (err) => log.warn(vendorFault(err), 'A notification could not be sent');
  try {
    const user = await db.one('select language from users where id = $1 and notifications and not deleted', [userId]);
    // Not awaited: a slow vendor must not hold up the request.
    if (user) Promise.resolve(pushSender.send(userId, ...words[user.language])).catch(failed);
  } catch (err) {
    failed(err);
  }
}
