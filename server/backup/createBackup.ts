import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Database as Connection } from 'better-sqlite3';

import { runWithConnection } from './connection';
import { copyFiles, DATABASE_FILE_NAME, flushPath, PHOTOS_DIRECTORY_NAME } from './dataFiles';
import { writeManifest } from './manifest';

export interface BackupResult {
  /** Photos of reports whose files were already missing from the data directory. */
  missingPhotoPaths: string[];
  photoCount: number;
}

/** Changes the database's copy before its checksum is taken. */
type CopyEditor = (copy: Connection) => void;

interface PhotoRow {
  file_name: string;
  id: string;
  is_attached: number;
  org_id: string;
}

function getPhotoPath({ file_name, org_id }: PhotoRow): string {
  return path.posix.join(PHOTOS_DIRECTORY_NAME, org_id, file_name);
}

function writeBackupFiles(
  dataDirectory: string,
  outputDirectory: string,
  editCopy?: CopyEditor,
): BackupResult {
  const databaseCopyPath = path.join(outputDirectory, DATABASE_FILE_NAME);
  // One read transaction: the copy is consistent, and the server keeps writing meanwhile.
  runWithConnection(dataDirectory, (source) =>
    source.prepare('VACUUM INTO ?').run(databaseCopyPath),
  );

  // A photo's file is written before its row and never changes, so the copy's rows name whole files.
  const photoPaths: string[] = [];
  const missingPhotoPaths: string[] = [];
  runWithConnection(outputDirectory, (copy) => {
    editCopy?.(copy);
    for (const photo of copy.prepare<[], PhotoRow>('SELECT * FROM photos').all()) {
      const photoPath = getPhotoPath(photo);
      if (existsSync(path.join(dataDirectory, photoPath))) {
        photoPaths.push(photoPath);
      } else if (photo.is_attached) {
        missingPhotoPaths.push(photoPath);
      } else {
        // The cleanup job deleted this unused upload after the copy began.
        copy.prepare('DELETE FROM photos WHERE id = ?').run(photo.id);
      }
    }
  });
  flushPath(databaseCopyPath);
  copyFiles(dataDirectory, outputDirectory, photoPaths);
  writeManifest(outputDirectory, [DATABASE_FILE_NAME, ...photoPaths]);
  return { missingPhotoPaths, photoCount: photoPaths.length };
}

/** Copies the database and its photos into a new or empty directory. A server may be running. */
export function createBackup(
  dataDirectory: string,
  outputDirectory: string,
  editCopy?: CopyEditor,
): BackupResult {
  if (!existsSync(path.join(dataDirectory, DATABASE_FILE_NAME))) {
    throw new Error(`DATA_DIR ${dataDirectory} holds no database that this user can read`);
  }
  mkdirSync(outputDirectory, { mode: 0o700, recursive: true });
  if (readdirSync(outputDirectory).length > 0) {
    throw new Error(`${outputDirectory} is not empty. Give each backup a new directory.`);
  }
  // Exclusive creation, so that only one of two simultaneous backups gets the directory.
  writeFileSync(path.join(outputDirectory, DATABASE_FILE_NAME), '', { flag: 'wx', mode: 0o600 });
  try {
    return writeBackupFiles(dataDirectory, outputDirectory, editCopy);
  } catch (error) {
    for (const name of [DATABASE_FILE_NAME, PHOTOS_DIRECTORY_NAME]) {
      rmSync(path.join(outputDirectory, name), { force: true, recursive: true });
    }
    throw new Error(`The backup to ${outputDirectory} failed: ${(error as Error).message}`, {
      cause: error,
    });
  }
}
