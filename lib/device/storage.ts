import { File, Paths } from 'expo-file-system';
import type { Storage } from '@/lib/store/storage';

// A move changes a File's own uri, so each step makes a new one.
const fileOf = (name: string) => new File(Paths.document, `${name}.json`);
const draftOf = (name: string) => new File(Paths.document, `${name}.json.draft`);

/** A move deletes its target first. If the app stopped just then, the draft is the only copy. */
function finishInterruptedMove(name: string): void {
  if (!fileOf(name).exists && draftOf(name).exists) draftOf(name).moveSync(fileOf(name));
}

export const deviceStorage: Storage = {
  read(name) {
    finishInterruptedMove(name);
    return fileOf(name).exists ? fileOf(name).textSync() : undefined;
  },
  write(name, text) {
    finishInterruptedMove(name);
    draftOf(name).writeSync(text);
    draftOf(name).moveSync(fileOf(name), { overwrite: true });
  },
  rename(name, newName) {
    fileOf(name).moveSync(fileOf(newName));
  },
};
