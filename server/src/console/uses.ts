import { Refusal } from '../refusal';

const NAMED_USES = 5;

export function refuseIfUsed(
  name: string,
  uses: { title: string; cancelled: number }[],
) {
  const live = uses.filter(use => !use.cancelled);
  if (live.length > 0) {
    const titles =
      live
        .slice(0, NAMED_USES)
        .map(use => use.title)
        .join('; ') + (live.length > NAMED_USES ? '; …' : '');
    throw new Refusal(
      'in_use',
      `"${name}" is in use (${live.length}): ${titles}`,
      { name, total: live.length, titles },
    );
  }
}
