// The exact method doubles its work with each stop, and takes a few milliseconds at this many.
const MAX_EXACT_STOPS = 12;

/**
 * The order of stops, as indexes, that makes the whole drive shortest. `fromStart[i]` and
 * `toEnd[i]` are the seconds to stop i from the start and from it to the end, and `between[i][j]`
 * those from stop i to stop j. Past 12 stops it is a short order, and not always the shortest.
 */
export function shortestOrder(times) {
  const count = times.fromStart.length;
  if (count === 0) return [];
  return count <= MAX_EXACT_STOPS ? exactOrder(times, count) : improvedOrder(times, count);
}

export function wholeDriveSec({ fromStart, between, toEnd }, order) {
  let total = fromStart[order[0]] + toEnd[order.at(-1)];
  for (let step = 1; step < order.length; step++) total += between[order[step - 1]][order[step]];
  return total;
}

// The Held-Karp method: for each set of visited stops and the last of them, the best way to finish.
function exactOrder({ fromStart, between, toEnd }, count) {
  const all = 2 ** count - 1;
  const secToFinish = new Float64Array((all + 1) * count);
  const isIn = (visited, stop) => visited & (1 << stop);
  const secVia = (secTo, visited, stop) =>
    secTo[stop] + secToFinish[(visited | (1 << stop)) * count + stop];

  function bestNext(secTo, visited) {
    let best = -1;
    for (let stop = 0; stop < count; stop++) {
      if (isIn(visited, stop)) continue;
      if (best < 0 || secVia(secTo, visited, stop) < secVia(secTo, visited, best)) best = stop;
    }
    return best;
  }

  secToFinish.set(toEnd, all * count);
  for (let visited = all - 1; visited > 0; visited--) {
    for (let last = 0; last < count; last++) {
      if (!isIn(visited, last)) continue;
      const secTo = between[last];
      secToFinish[visited * count + last] = secVia(secTo, visited, bestNext(secTo, visited));
    }
  }

  const order = [];
  for (let visited = 0; visited !== all; visited |= 1 << order.at(-1))
    order.push(bestNext(order.length > 0 ? between[order.at(-1)] : fromStart, visited));
  return order;
}

// Starts from the nearest stop each time, and keeps any move of a stop or reversal of a stretch
// that shortens the drive, until none does.
function improvedOrder(times, count) {
  let order = nearestFirst(times);
  let bestSec = wholeDriveSec(times, order);
  for (let before = Infinity; bestSec < before;) {
    before = bestSec;
    for (let from = 0; from < count; from++) {
      for (let to = 0; to < count; to++) {
        for (const candidate of rearrangements(order, from, to)) {
          const sec = wholeDriveSec(times, candidate);
          if (sec < bestSec) [order, bestSec] = [candidate, sec];
        }
      }
    }
  }
  return order;
}

function nearestFirst({ fromStart, between }) {
  const left = [...fromStart.keys()];
  const order = [];
  for (let secTo = fromStart; left.length > 0; secTo = between[order.at(-1)])
    order.push(left.sort((a, b) => secTo[a] - secTo[b]).shift());
  return order;
}

function rearrangements(order, from, to) {
  const moved = order.toSpliced(from, 1).toSpliced(to, 0, order[from]);
  if (to <= from) return [moved];
  return [moved, order.toSpliced(from, to - from + 1, ...order.slice(from, to + 1).reverse())];
}
