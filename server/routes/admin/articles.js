import { articleForm } from '@hopward/common/schemas/article';
import { deleteArticle, readArticle, saveArticle, searchArticles } from '../../features/articles/articles.js';
import { createRouter, editable, withNoReply } from '../../lib/router.js';

export function articleRoutes({ db }) {
  const router = createRouter();
  editable(router, '/articles', db, {
    schema: articleForm,
    list: searchArticles,
    read: readArticle,
    save: saveArticle,
  });
  router.delete(
    '/articles/:id',
    withNoReply((req) => deleteArticle(db, req.params.id)),
  );
  return router;
}
