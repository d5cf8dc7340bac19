import { readdirSync } from 'node:fs';
import path from 'node:path';

const MEDIA_DIRECTORY = path.join(__dirname, 'media');

const IMAGE_PATHS = ['logos', 'artwork'].flatMap(directory =>
  readdirSync(path.join(MEDIA_DIRECTORY, directory)).map(fileName =>
    path.join(MEDIA_DIRECTORY, directory, fileName),
  ),
);

const IMAGE_IDS = new Map(
  IMAGE_PATHS.map((imagePath, index) => [path.basename(imagePath), index + 1]),
);

/** Returns the file path of each image by its `imagecache` id. */
export function listImagePaths(): Record<number, string> {
  return Object.fromEntries(IMAGE_PATHS.map((imagePath, index) => [index + 1, imagePath]));
}

/** `fileName` is a file in media/logos/ or media/artwork/. */
export function getImageUrl(fileName: string | undefined): string | undefined {
  return fileName && `imagecache/${IMAGE_IDS.get(fileName)}`;
}

export function getClipPath(fileName: string): string {
  return path.join(MEDIA_DIRECTORY, 'clips', fileName);
}
