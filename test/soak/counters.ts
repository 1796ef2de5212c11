/** Counts events by group and name, for the summary of a run. */
export class Counters {
  private readonly countsByGroup: Record<string, Record<string, number>> = {};

  increment(group: string, name: string): void {
    const counts = (this.countsByGroup[group] ??= {});
    counts[name] = (counts[name] ?? 0) + 1;
  }

  formatSummary(): string {
    const lines = Object.entries(this.countsByGroup).map(([group, counts]) => {
      const cells = Object.entries(counts).map(([name, count]) => `${name} ${count}`);
      return `${group.padEnd(28)}${cells.sort().join(", ")}`;
    });
    return lines.sort().join("\n");
  }
}
