interface Entry {
  row: number;
  score: number;
}

/** Keeps the few places with the highest scores, each once. */
export class Shortlist {
  private entries: Entry[] = [];

  constructor(private readonly capacity: number) {}

  get bestScore(): number {
    return this.entries[0]?.score ?? -Infinity;
  }

  hasRoomFor(score: number): boolean {
    return score > (this.entries[this.capacity - 1]?.score ?? -Infinity);
  }

  add(row: number, score: number): void {
    if (this.entries.some((entry) => entry.row === row && entry.score >= score)) return;
    this.entries = [...this.entries.filter((entry) => entry.row !== row), { row, score }]
      .sort((a, b) => b.score - a.score || a.row - b.row)
      .slice(0, this.capacity);
  }

  rows(): number[] {
    return this.entries.map(({ row }) => row);
  }
}
