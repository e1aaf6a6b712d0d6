import type { Storage } from '@/lib/store/storage';

const keyOf = (name: string) => `pipe-fitting-reference/${name}`;

export const deviceStorage: Storage = {
  read: (name) => localStorage.getItem(keyOf(name)) ?? undefined,
  write: (name, text) => localStorage.setItem(keyOf(name), text),
  rename(name, newName) {
    localStorage.setItem(keyOf(newName), localStorage.getItem(keyOf(name)) ?? '');
    localStorage.removeItem(keyOf(name));
  },
  watch: (name, onChange) => addEventListener('storage', ({ key }) => key === keyOf(name) && onChange()),
};
