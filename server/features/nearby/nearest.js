const isBefore = (chord, id, other) => chord < other.chord || (chord === other.chord && id < other.id);

/** Keeps, in order, the nearest `size` venues offered that come after a cursor. Ties break by id. */
export class Nearest {
  farthest = Infinity;
  found = [];

  constructor(size, after) {
    this.size = size;
    this.after = after;
  }

  offer(venue, chord) {
    const { found, size, after } = this;
    const { id } = venue;
    if (chord < after.chord || (chord === after.chord && id <= after.id)) return;
    let place = found.length;
    for (; place > 0 && isBefore(chord, id, found[place - 1]); place--) {
      if (place < size) found[place] = found[place - 1];
    }
    if (place < size) found[place] = { venue, chord, id };
    if (found.length === size) this.farthest = found[size - 1].chord;
  }
}
