import { getFormatByFileName } from '../../../domain/import/file-format';
import { createCalibreOriginKey } from '../../../domain/import/origin-keys';
import { truncateText } from '../../../domain/metadata/clean-text';
import type { SourceFile } from '../../../domain/sources/source-entry';
import { createUrlOriginKey } from '../../../domain/sources/link-tokens';

const MAX_BASE_NAME_LENGTH = 150;

interface CatalogFile extends Pick<SourceFile, 'url' | 'sizeBytes' | 'variantLabel'> {
  title: string;
  extension: string;
  calibreUuid: string | undefined;
}

/** A catalogue's download URLs have no file name, so the title supplies it. */
export function createCatalogFile({
  title,
  extension,
  calibreUuid,
  ...file
}: CatalogFile): SourceFile {
  // A leading dot, as in ".NET", would make a scan skip the file as hidden.
  const baseName = title.replace(/[/\\]+/g, ' ').replace(/^[.~\s]+/, '');
  const fileName = `${truncateText(baseName, MAX_BASE_NAME_LENGTH) || '_'}.${extension}`;
  const format = getFormatByFileName(fileName) ?? null;
  return {
    ...file,
    fileName,
    format,
    formatLabel: extension.toUpperCase(),
    modifiedAt: null,
    originKey:
      calibreUuid && format
        ? createCalibreOriginKey({ bookUuid: calibreUuid, format })
        : createUrlOriginKey(file.url),
  };
}
