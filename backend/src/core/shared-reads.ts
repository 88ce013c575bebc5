/** Those who ask while a count of many rows is running get its answer, and start no other. */
export class SharedCounts<Count> {
  private readonly running = new Map<string, Promise<Count>>();

  share(name: string, count: () => Promise<Count>): Promise<Count> {
    const answer = this.running.get(name) ?? count().finally(() => this.running.delete(name));
    this.running.set(name, answer);
    return answer;
  }
}
