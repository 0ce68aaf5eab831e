/** One object store of an IndexedDB database. Each call is one request, answered once it is committed. */
export function objectStore(
  databaseName: string,
  storeName: string,
  options?: IDBObjectStoreParameters,
) {
  let database: Promise<IDBDatabase> | undefined;
  const open = () =>
    new Promise<IDBDatabase>((resolve, reject) => {
      const request = indexedDB.open(databaseName);
      request.onupgradeneeded = () =>
        request.result.createObjectStore(storeName, options);
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });

  return async <Result>(
    mode: IDBTransactionMode,
    act: (store: IDBObjectStore) => IDBRequest,
  ) => {
    try {
      const transaction = (await (database ??= open())).transaction(
        storeName,
        mode,
      );
      const request = act(transaction.objectStore(storeName));
      return await new Promise<Result>((resolve, reject) => {
        transaction.oncomplete = () => resolve(request.result);
        transaction.onabort = () => reject(transaction.error);
      });
    } catch (error) {
      // Safari drops the connection of a page that was in the background.
      database = undefined;
      throw error;
    }
  };
}
