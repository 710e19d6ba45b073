export { account } from './account';
export { beer } from './beer';
export { discover } from './discover';
export { kit } from './kit';
export { list } from './list';
export { map } from './map';
export { review } from './review';
export { venue } from './venue';
