/** The model timed out or could not be reached. The athlete may retry, and is charged nothing. */
export class ModelUnavailableError extends Error {
  override name = 'ModelUnavailableError';
}
