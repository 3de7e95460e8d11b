/** Forecasts against what happened. A forecast is a chance, or a plain yes or no. */
export class Tally {
  private cases = 0;
  private said = 0;
  private came = 0;
  private hits = 0;
  private squaredError = 0;

  add(forecast: number | boolean, observed: number | boolean): void {
    this.cases++;
    this.said += +forecast;
    this.came += +observed;
    this.hits += +forecast * +observed;
    this.squaredError += (+forecast - +observed) ** 2;
  }

  get pod(): number {
    return this.hits / this.came;
  }

  get far(): number {
    return 1 - this.hits / this.said;
  }

  get csi(): number {
    return this.hits / (this.said + this.came - this.hits);
  }

  /** The squared error of always saying how often storms came. */
  get baseError(): number {
    return this.came * (1 - this.came / this.cases);
  }

  /** 0 is no better than `baseError`, and 1 is perfect. NaN if no storm came. */
  get brierSkill(): number {
    return this.came === 0 ? NaN : 1 - this.squaredError / this.baseError;
  }
}

/** Things by name, each made when it is first asked for. */
export class ByName<T> extends Map<string, T> {
  constructor(private readonly make: () => T) {
    super();
  }

  of(name: string): T {
    return this.get(name) ?? this.set(name, this.make()).get(name)!;
  }
}

/** One episode's scores: forecasts with their outcomes, and plain measurements. */
export class Scores {
  readonly tallies = new ByName(() => new Tally());
  readonly values = new ByName((): number[] => []);

  note(name: string, value: number | boolean): void {
    this.values.of(name).push(+value);
  }
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function quantile(values: readonly number[], share: number): number {
  return Float64Array.from(values).sort()[Math.floor(share * values.length)] ?? NaN;
}
