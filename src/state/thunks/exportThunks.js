// Both resolve with `{ id, status, progress, downloadUrl }`.

export const startExport =
  () =>
  (_dispatch, _getState, { api }) =>
    api.createExport();

export const fetchExport =
  exportId =>
  (_dispatch, _getState, { api }) =>
    api.getExport(exportId);
