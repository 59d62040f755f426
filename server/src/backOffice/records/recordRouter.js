import { Router } from 'express';
import { z } from 'zod';
import { requireFound } from '../http/errors.js';
import { addActionRoute, createFormHandler } from '../http/forms.js';
import {
  farmListQuerySchema,
  parseParameters,
  uuidSchema,
} from '../http/validation.js';
import { renderPage } from '../http/views.js';
import { findRecordById } from './recordRepository.js';
import {
  createRecord,
  deactivateRecord,
  editRecord,
  getEditableFields,
  reactivateRecord,
} from './recordService.js';

const pathSchema = z.object({ id: uuidSchema });

function getRecordId(request) {
  return parseParameters(pathSchema, request.params).id;
}

/**
 * Creates the routes that list, create, edit, deactivate and reactivate records.
 *
 * @param {import('pg').Pool} pool
 * @param {object} options
 * @param {import('./recordService.js').RecordType} options.type
 * @param {string} options.viewDirectory Has the views `list` and `form`.
 * @param {Function} options.listRecords Takes `(pool, query)` and resolves to a page.
 * @param {Function} [options.loadViewData] Resolves to more data for both views.
 * @param {Function} [options.addRecord] Takes `(context, form)`; replaces `createRecord`.
 * @param {Function} [options.resetPassword] Takes `(context, id)`; adds that route.
 */
export function createRecordRouter(pool, options) {
  const {
    type,
    viewDirectory,
    listRecords,
    loadViewData,
    addRecord = (context, form) => createRecord(context, type, form),
    resetPassword,
  } = options;
  const router = Router();

  async function renderView(response, viewName, data) {
    const viewData = { recordType: type, ...data, ...(await loadViewData?.()) };
    renderPage(response, `${viewDirectory}/${viewName}`, viewData);
  }

  function showNewForm(request, response) {
    return renderView(response, 'form', { initialValues: request.query });
  }

  async function showEditForm(request, response) {
    const record = requireFound(
      await findRecordById(pool, type.table, getRecordId(request)),
    );
    await renderView(response, 'form', {
      record,
      initialValues: record,
      editableFields: getEditableFields(type),
    });
  }

  function createChangeHandler(changeRecord) {
    const applyChange = (context, request) =>
      changeRecord(context, getRecordId(request), request.body);
    return createFormHandler(pool, showEditForm, applyChange);
  }

  function addChangeRoute(path, changeRecord) {
    addActionRoute(router, path, createChangeHandler(changeRecord));
  }

  router.get('/', async (request, response) => {
    const query = parseParameters(farmListQuerySchema, request.query);
    const page = await listRecords(pool, query);
    await renderView(response, 'list', { query, page });
  });
  router.get('/new', showNewForm);
  router.post(
    '/new',
    createFormHandler(pool, showNewForm, (context, { body }) =>
      addRecord(context, body),
    ),
  );
  router.get('/:id', showEditForm);
  router.post(
    '/:id',
    createChangeHandler((context, id, form) =>
      editRecord(context, type, id, form),
    ),
  );
  addChangeRoute('/:id/deactivate', (context, id) =>
    deactivateRecord(context, type, id),
  );
  addChangeRoute('/:id/reactivate', (context, id) =>
    reactivateRecord(context, type, id),
  );
  if (resetPassword) {
    addChangeRoute('/:id/reset-password', resetPassword);
  }
  return router;
}
