/** A word that may be typed, and what leaving it out costs. */
export interface ExpectedWord {
  text: string;
  omission: number;
}

const UNFINISHED_WORD = 0.6;

/**
 * The number of slips (a letter added, missed, replaced or swapped) between the letters typed and
 * the words expected, plus the cost of the words left out. The last word typed may be unfinished.
 */
export function spellingCost(typed: string, words: ExpectedWord[]): number {
  // costs[n] is the best for the first n letters typed against the expected letters so far.
  let costs = Array.from({ length: typed.length + 1 }, (_, count) => count);
  let earlier = costs;
  let previousLetter = '';
  const at = (row: number[], count: number) => row[count] ?? Infinity;

  for (const { text, omission } of words) {
    const beforeWord = costs;
    let unfinished = Infinity;
    for (const letter of text) {
      const next = [at(costs, 0) + 1];
      for (let count = 1; count <= typed.length; count++) {
        const isSwap =
          count > 1 && typed[count - 1] === previousLetter && typed[count - 2] === letter;
        next.push(
          Math.min(
            at(costs, count) + 1,
            at(next, count - 1) + 1,
            at(costs, count - 1) + Number(typed[count - 1] !== letter),
            isSwap ? at(earlier, count - 2) + 1 : Infinity
          )
        );
      }
      [earlier, costs, previousLetter] = [costs, next, letter];
      unfinished = Math.min(unfinished, at(costs, typed.length) + UNFINISHED_WORD);
    }
    costs = costs.map((cost, count) => Math.min(cost, at(beforeWord, count) + omission));
    costs[typed.length] = Math.min(at(costs, typed.length), unfinished);
  }
  return at(costs, typed.length);
}
