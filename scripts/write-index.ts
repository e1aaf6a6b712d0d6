import fs from 'node:fs';
import { INDEX_FILE, offeredIndex } from './offered-index';

fs.writeFileSync(INDEX_FILE, offeredIndex());
