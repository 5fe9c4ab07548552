import pLimit from 'p-limit';

/**
 * Gives `inTurn(asker, call)`, which runs each asker's calls one at a time, in order. However much
 * one asks for, another then waits behind at most one of its calls.
 */
export function createQueues() {
  const queues = new Map();
  return (asker, call) => {
    const queue = queues.get(asker) ?? { run: pLimit(1), length: 0 };
    queues.set(asker, queue);
    queue.length += 1;
    return queue.run(call).finally(() => {
      queue.length -= 1;
      if (queue.length === 0) queues.delete(asker);
    });
  };
}
