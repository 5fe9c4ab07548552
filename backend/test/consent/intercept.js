const WRITES = ['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode'];
const CALLS = [
  'createCheckout',
  'readCheckout',
  'countDeclines',
  'expireCheckout',
  'voidHold',
  'refund',
];

/**
 * The app's own `db` and `processor`, with places where a test can pause or kill the server.
 * `stop(name)` is awaited on each side of a processor call, a query or a whole transaction.
 * `mark(name)` is called on each side of every write, also inside a transaction, and cannot wait.
 */
export function intercept({ db, processor }, { stop, mark = () => {} }) {
  function around(name, work) {
    return async (...args) => {
      await stop(`before ${name}`);
      const result = await work(...args);
      await stop(`after ${name}`);
      return result;
    };
  }

  const writes = new WeakSet();
  const watchedDb = db.withPlugin({
    transformQuery({ node, queryId }) {
      if (!WRITES.includes(node.kind)) return node;
      writes.add(queryId);
      mark('before write');
      return node;
    },
    async transformResult({ result, queryId }) {
      if (writes.has(queryId)) mark('after write');
      return result;
    },
  });
  const executor = watchedDb.getExecutor();
  executor.provideConnection = around('database', executor.provideConnection.bind(executor));

  const calls = CALLS.map((name) => [name, around(name, processor[name])]);
  return { db: watchedDb, processor: { ...processor, ...Object.fromEntries(calls) } };
}
