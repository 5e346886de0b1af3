// Figures are rounded once, here, just before they are shown.

/** Rounds to the metre, then cuts: 9,996 m is 9.99 km, as it is not over 10. */
export function cutToKm(metres: number, decimals = 2): number {
  const scale = 10 ** decimals;
  return Math.floor((Math.round(metres) * scale) / 1000) / scale;
}

/** For what is still to run: covering the figure shown is always enough. */
export const roundUpToKm = (metres: number) =>
  Math.ceil(Math.round(metres) / 10) / 100;
