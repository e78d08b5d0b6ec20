/** Stores one row per operation, so that a write's cost is independent of the queue length. */
export const createQueueStorage = jsonStorage => ({
  readOperations: async () => Object.values(await jsonStorage.readAllRows()),
  writeOperations: operations =>
    jsonStorage.writeRows(
      operations.map(operation => [operation.id, operation]),
    ),
  removeOperations: operationIds => jsonStorage.removeRows(operationIds),
});
