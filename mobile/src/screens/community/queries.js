import { api, paged, single, turn } from '../../api';
import { queryClient, refresh } from '../../queryClient';

export const feedQuery = (filter) => paged(['posts', 'feed', filter], '/posts', filter);

export const postQuery = (id) => single(['posts', id], `/posts/${id}`);

export const commentsQuery = (id) => paged(['posts', id, 'comments'], `/posts/${id}/comments`, { limit: 50 });

function show(post) {
  queryClient.setQueryData(postQuery(post.id).queryKey, post);
  refresh(['posts', 'feed']);
  return post;
}

const refreshPosts = () => refresh(['posts']);

export const createPost = (post) => api.post('/posts', post).then(show);

export const deletePost = (id) => api.delete(`/posts/${id}`).then(refreshPosts);

export const likePost = (id, liked) => turn(`/posts/${id}/like`, liked).then(show);

// A refusal means that the count on screen is out of date.
export const setJoined = (id, joined) => api[joined ? 'post' : 'delete'](`/posts/${id}/join`).finally(refreshPosts);

export const addComment = (id, comment) => api.post(`/posts/${id}/comments`, comment).then(refreshPosts);

export const deleteComment = (id) => api.delete(`/comments/${id}`).then(refreshPosts);

export const reportPost = (targetId, reason) => api.post('/reports', { targetType: 'post', targetId, reason });
