/** How much of the whole a part is, held between 0 and 1. */
export const shareOf = (part: number, whole: number) =>
  part > 0 && whole > 0 ? Math.min(1, part / whole) : 0;
