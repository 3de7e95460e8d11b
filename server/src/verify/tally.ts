/** Counts of yes-or-no forecasts against what happened. */
export class Tally {
  private hits = 0;
  private misses = 0;
  private falseAlarms = 0;

  add(forecast: boolean, observed: boolean): void {
    if (forecast && observed) this.hits++;
    else if (observed) this.misses++;
    else if (forecast) this.falseAlarms++;
  }

  get pod(): number {
    return this.hits / (this.hits + this.misses);
  }

  get far(): number {
    return this.falseAlarms / (this.hits + this.falseAlarms);
  }

  get csi(): number {
    return this.hits / (this.hits + this.misses + this.falseAlarms);
  }
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function median(values: readonly number[]): number {
  return values.toSorted((a, b) => a - b)[values.length >> 1] ?? NaN;
}
