import { chinaDay } from '@hopward/common/chinaTime';
import { optional } from '@hopward/common/fields';
import { ARTICLE_KINDS } from '@hopward/common/schemas/article';
import { z } from 'zod';
import { discover, publishedArticles, readArticle } from '../features/articles/articles.js';
import { pageQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter } from '../lib/router.js';

const articleQuery = pageQuery.extend({ kind: optional(z.enum(ARTICLE_KINDS)) });

export function articleRoutes(parts) {
  const router = createRouter();
  router.get('/discover', async (req, res) => res.json(await discover(parts)));
  router.get('/articles', async (req, res) => res.json(await publishedArticles(parts, valid(articleQuery, req.query))));
  router.get('/articles/:id', async (req, res) =>
    res.json(await readArticle(parts.db, req.params.id, chinaDay(parts.clock.now()))),
  );
  return router;
}
