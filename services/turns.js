/** Returns `inTurn(work)`, which runs each piece of work once the one before has ended, well or badly. */
export function createTurns() {
  let lastTurn = Promise.resolve();
  return function inTurn(work) {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => null);
    return turn;
  };
}
