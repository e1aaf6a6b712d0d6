export function memoryStorage(initial = {}) {
  const files = new Map(Object.entries(initial));
  return {
    files,
    read: (name) => files.get(name),
    write: (name, text) => void files.set(name, text),
    rename(name, newName) {
      files.set(newName, files.get(name));
      files.delete(name);
    },
  };
}
