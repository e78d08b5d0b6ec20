/** An expected failure. Screens map `code` to a parent's words; `message` is technical. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}
