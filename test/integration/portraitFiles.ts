import { File } from 'expo-file-system';

import { PORTRAIT_IMAGES } from '@/widgets/portraitImages';

/** Puts the portraits into the in-memory file system. Each file's content is its name, which a copy keeps. */
export function createPortraitFiles() {
  for (const uri of Object.values(PORTRAIT_IMAGES).flatMap(Object.values)) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    file.write(file.name);
  }
}

/** Returns the name of the portrait of which `uri` is a copy. */
export function readPortraitName(uri) {
  return new File(uri).textSync();
}
