export class Listeners<Value> {
  private readonly all = new Set<(value: Value) => void>();

  readonly add = (listener: (value: Value) => void): (() => void) => {
    this.all.add(listener);
    return () => this.all.delete(listener);
  };

  get isEmpty(): boolean {
    return this.all.size === 0;
  }

  emit(value: Value): void {
    for (const listener of this.all) listener(value);
  }
}
