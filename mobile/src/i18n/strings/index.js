export { account } from './account';
export { kit } from './kit';
export { map } from './map';
export { review } from './review';
export { venue } from './venue';
