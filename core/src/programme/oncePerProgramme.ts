import type { Programme } from './programme';

/** Works something out when first asked, and keeps it for as long as its programme is in use. */
export function oncePerProgramme<Value>(
  derive: (programme: Programme) => Value,
) {
  const values = new WeakMap<Programme, Value>();
  return (programme: Programme) => {
    const value = values.get(programme) ?? derive(programme);
    values.set(programme, value);
    return value;
  };
}
