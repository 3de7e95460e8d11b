import h5wasm, { Group, type File } from 'h5wasm';

import { timeInName } from '../stamp.ts';

/** A place in an ODIM file, such as `dataset1/data2`. It inherits the attributes of those above it. */
export class OdimNode {
  constructor(
    readonly group: Group,
    private readonly parent?: OdimNode,
  ) {}

  /** Those named `dataset1`, `dataset2` and so on, or `data1`…, in their order. */
  children(prefix: 'dataset' | 'data'): OdimNode[] {
    const numberOf = (key: string): number => Number(key.slice(prefix.length));
    return this.group
      .keys()
      .filter((key) => key.startsWith(prefix) && numberOf(key) > 0)
      .sort((a, b) => numberOf(a) - numberOf(b))
      .map((key) => new OdimNode(this.group.get(key) as Group, this));
  }

  /** The attribute at each level that has it, the nearest first. */
  values(path: AttributePath): unknown[] {
    const [kind, name] = path.split('/') as [string, string];
    if (!this.kinds.has(kind)) {
      const group = this.group.keys().includes(kind) && this.group.get(kind);
      this.kinds.set(kind, group instanceof Group ? group.attrs : {});
    }
    const own = this.kinds.get(kind)![name]?.value;
    return [...(own === undefined ? [] : [own]), ...(this.parent?.values(path) ?? [])];
  }

  text(path: AttributePath): string | undefined {
    return this.values(path)[0]?.toString().trim();
  }

  /** Undefined if it is absent, and NaN if it is no number. */
  optional(path: AttributePath): number | undefined {
    const text = this.text(path);
    return text ? Number(text) : undefined;
  }

  number(path: AttributePath, fallback?: number): number {
    const value = this.optional(path) ?? fallback;
    if (!Number.isFinite(value)) throw new Error(`it lacks a number for ${path}`);
    return value!;
  }

  private readonly kinds = new Map<string, Group['attrs']>();
}

type AttributePath = `${'what' | 'where' | 'how'}/${string}`;

/** The library's files are all in its own memory, so no file can refer it to one on the disk. */
export const IN_MEMORY = '/radar.h5';

export async function hdf5Memory(): Promise<Awaited<typeof h5wasm.ready>['FS']> {
  const library = await h5wasm.ready;
  // Without this, a truncated file reads as an empty one.
  library.activate_throwing_error_handler();
  return library.FS;
}

export async function withOdimFile<T>(bytes: Uint8Array, read: (root: OdimNode) => T): Promise<T> {
  (await hdf5Memory()).writeFile(IN_MEMORY, bytes);
  let file: File;
  try {
    file = new h5wasm.File(IN_MEMORY, 'r');
  } catch (cause) {
    throw new Error(
      /truncated/.test(String(cause)) ? 'it is truncated' : 'it is not readable HDF5',
      { cause },
    );
  }
  try {
    return read(new OdimNode(file));
  } finally {
    file.close();
  }
}

export function odimTimeMs(root: OdimNode): number {
  const stamp = `${root.text('what/date')}T${root.text('what/time')}`;
  const timeMs = timeInName(stamp);
  if (timeMs === undefined) throw new Error('it is HDF5, but has no ODIM date and time');
  return timeMs;
}

/** Such as 2.4. */
export function odimVersion(root: OdimNode): number {
  const text = `${root.group.attrs.Conventions?.value} ${root.text('what/version')}`;
  const [, major = 2, minor = 0] = /(?:\/V|rad )(\d)[_.](\d)/i.exec(text) ?? [];
  return Number(`${major}.${minor}`);
}
