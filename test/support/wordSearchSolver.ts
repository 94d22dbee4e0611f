const STEPS = [-1, 0, 1].flatMap((down) => [-1, 0, 1].map((across) => [across, down]));

/** Every place where a square grid spells the word, as a child would look: from each letter, each way. */
export function solve(letters: string[], word: string) {
  const side = Math.sqrt(letters.length);
  return letters.flatMap((first, start) =>
    first !== word[0]
      ? []
      : STEPS.filter(([across, down]) => across || down).flatMap(([across, down]) => {
          const cells = [...word].map((letter, step) => {
            const x = (start % side) + across * step;
            const cell = (Math.floor(start / side) + down * step) * side + x;
            return x >= 0 && x < side && letters[cell] === letter ? cell : -1;
          });
          return cells.includes(-1) ? [] : [{ cells, across, down }];
        }),
  );
}
