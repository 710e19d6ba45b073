import { articleForm } from '@hopward/common/schemas/article';
import { readArticle, saveArticle, searchArticles } from '../../features/articles/articles.js';
import { createRouter, editable } from '../../lib/router.js';

export function articleRoutes({ db }) {
  const router = createRouter();
  editable(router, '/articles', db, {
    schema: articleForm,
    list: searchArticles,
    read: readArticle,
    save: saveArticle,
  });
  return router;
}
