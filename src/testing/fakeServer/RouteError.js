/** Makes the fake server answer with an API error. */
export class RouteError extends Error {
  constructor(status, code) {
    super(code);
    this.status = status;
    this.code = code;
  }
}
