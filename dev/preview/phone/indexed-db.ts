const STORE = 'values';

/** Named values in IndexedDB, for what is too large for `localStorage`. */
interface IndexedDbStore<Value> {
  get: (name: string) => Promise<Value | undefined>;
  names: () => Promise<string[]>;
  put: (name: string, value: Value) => Promise<void>;
  remove: (name: string) => Promise<void>;
  clear: () => Promise<void>;
}

function openDatabase(name: string): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`${name} did not open.`, { cause: request.error }));
  });
}

export async function openIndexedDbStore<Value>(
  databaseName: string,
): Promise<IndexedDbStore<Value>> {
  const database = await openDatabase(databaseName);

  function transact<Result>(ask: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE, 'readwrite');
      const request = ask(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () =>
        reject(new Error(`${databaseName} could not be used.`, { cause: transaction.error }));
    });
  }

  return {
    get: (name) => transact((store) => store.get(name) as IDBRequest<Value | undefined>),
    names: () => transact((store) => store.getAllKeys() as IDBRequest<string[]>),
    async put(name, value) {
      await transact((store) => store.put(value, name));
    },
    remove: (name) => transact((store) => store.delete(name)),
    clear: () => transact((store) => store.clear()),
  };
}
