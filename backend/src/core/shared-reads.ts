/** Those who ask while a read of many rows is running get its answer, and start no other. */
export class SharedReads<Answer> {
  private readonly running = new Map<string, Promise<Answer>>();

  share(name: string, read: () => Promise<Answer>): Promise<Answer> {
    const answer = this.running.get(name) ?? read().finally(() => this.running.delete(name));
    this.running.set(name, answer);
    return answer;
  }
}
