import { isTombstone, type Model, type Stamped, type Stored } from '../models/model';
import { toIso } from '../time';

/** Later stamps win. On a tie a delete wins, then the greater JSON, so that every copy picks the same one. */
export function laterOf<Version extends Stamped>(one: Version, other: Version): Version {
  if (one.updatedAt !== other.updatedAt) return one.updatedAt > other.updatedAt ? one : other;
  if (isTombstone(one) !== isTombstone(other)) return isTombstone(one) ? one : other;
  return JSON.stringify(one) >= JSON.stringify(other) ? one : other;
}

export function mergeVersions(model: Model, one: Stamped, other: Stamped): Stamped {
  const newer = laterOf(one, other);
  const older = newer === one ? other : one;
  if (!model.parts || isTombstone(newer) || isTombstone(older)) return newer;
  return model.parts.merge(newer as Stored<object>, older as Stored<object>);
}

/** An edit always beats the version it was made from, whatever the clock says. */
export function nextStamp(now: number, previous: string | null | undefined): string {
  return toIso(previous ? Math.max(now, Date.parse(previous) + 1) : now);
}
