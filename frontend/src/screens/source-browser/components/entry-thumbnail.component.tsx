import BookOpen from 'lucide-react-native/icons/book-open';
import FileIcon from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { CoverImage } from '../../../shared/components/cover-image/cover-image.component';
import { useServices } from '../../../shared/context/services.context';
import type { SourceEntry } from '../../../shared/domain/sources/source-entry';
import { loadThumbnail } from '../../../shared/services/sources/thumbnail.service';
import { useAppTheme } from '../../../shared/theme/theme';
import { useSourceBrowserStyles } from '../source-browser.styles';

const FORMAT_ICONS = { epub: BookOpen, pdf: FileText, txt: FileText, cbz: Images, cbr: Images };

interface EntryThumbnailProps {
  sourceId: string;
  entry: SourceEntry;
  width: number;
}

function useThumbnailUri(sourceId: string, url: string | undefined): string | null {
  const services = useServices();
  // Lists recycle their rows, so the result belongs to a URL and not to the instance.
  const [thumbnail, setThumbnail] = useState<{ url: string; uri: string | null }>();
  useEffect(() => {
    if (url === undefined) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    loadThumbnail(services, { sourceId, url, signal }).then(
      (uri) => signal.aborted || setThumbnail({ url, uri }),
      // The generated cover stays.
      () => undefined,
    );
    return () => controller.abort();
  }, [services, sourceId, url]);
  return thumbnail && thumbnail.url === url ? thumbnail.uri : null;
}

/** The cover of a publication, or an icon for a directory or a plain file. */
export function EntryThumbnail({ sourceId, entry, width }: EntryThumbnailProps): ReactElement {
  const styles = useSourceBrowserStyles();
  const { colors, sizes } = useAppTheme();
  const { title, fields, files, directoryUrl, thumbnailUrl } = entry;
  const uri = useThumbnailUri(sourceId, thumbnailUrl);
  if (fields || thumbnailUrl)
    return <CoverImage uri={uri} title={title} author={fields?.authors?.[0]} width={width} />;
  const format = files[0]?.format;
  const fileIcon = format ? FORMAT_ICONS[format] : FileIcon;
  const Icon = directoryUrl ? Folder : fileIcon;
  return (
    <View style={styles.iconTile}>
      <Icon size={sizes.icon} color={directoryUrl ? colors.accent : colors.textSecondary} />
    </View>
  );
}
