import which from 'which';

/** The Python that fetches the add-on's libraries and runs its tests, or null if there is none. */
export function findPython(): string | null {
  const defaultName = process.platform === 'win32' ? 'python' : 'python3';
  return which.sync(process.env.PYTHON ?? defaultName, { nothrow: true });
}
