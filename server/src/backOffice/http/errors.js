/** A refusal of a whole request, shown as an error page. */
export class PageError extends Error {
  /**
   * @param {number} status
   * @param {string} [message] Shown to the user; defaults to the status's text.
   */
  constructor(status, message) {
    super(message);
    this.name = 'PageError';
    this.status = status;
  }
}

/** A refusal of a form, which is shown again with the submitted values. */
export class FormError extends Error {
  /**
   * @param {number} status
   * @param {string} message Shown above the form.
   * @param {object} [options]
   * @param {Record<string, string>} [options.fieldErrors] Messages by field name.
   * @param {object} [options.values] Shown in place of the submitted values.
   */
  constructor(status, message, { fieldErrors = {}, values } = {}) {
    super(message);
    this.name = 'FormError';
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.values = values;
  }
}

/** Creates the refusal of a form with invalid fields, from messages by field name. */
export function createFieldError(fieldErrors) {
  return new FormError(422, 'Check the form and try again.', { fieldErrors });
}

/** Creates the refusal of a form that the record's current state does not allow. */
export function createConflictError(message, values) {
  return new FormError(409, message, { values });
}

/** Returns `record`, or throws a 404 PageError if it is missing. */
export function requireFound(record) {
  if (!record) {
    throw new PageError(404);
  }
  return record;
}
