import { Router } from 'express';
import { listFarmOptions } from '../farms/farmRepository.js';
import { addActionRoute, createFormHandler } from '../http/forms.js';
import { farmListQuerySchema, parseParameters } from '../http/validation.js';
import { renderPage } from '../http/views.js';
import { getBin, getBinPage, replaceBinTag } from './binService.js';

/** Creates the routes under `/office/bins`. */
export function createBinRouter(pool) {
  async function showList(request, response) {
    const query = parseParameters(farmListQuerySchema, request.query);
    const [page, farmOptions] = await Promise.all([
      getBinPage(pool, query),
      listFarmOptions(pool),
    ]);
    renderPage(response, 'bins/list', { query, page, farmOptions });
  }

  async function showBin(request, response) {
    const bin = await getBin(pool, request.params.code);
    renderPage(response, 'bins/show', { bin });
  }

  const handleReplaceTag = createFormHandler(
    pool,
    showBin,
    (context, { params, body }) => replaceBinTag(context, params.code, body),
  );

  const router = Router().get('/', showList).get('/:code', showBin);
  addActionRoute(router, '/:code/replace-tag', handleReplaceTag);
  return router;
}
